import { notifyAdmins } from '../notifications/notify-available-members';
import type { CycleAddress } from './cycle-documents';

/** Only an admin can approve the nominations of a subject without an available manager. */
export function notifyApprovingAdmins({ id, orgId }: CycleAddress, eventKey: string): Promise<void> {
  return notifyAdmins({ orgId, kind: 'nominations_need_admin', actorId: null, targetId: id, eventKey });
}
