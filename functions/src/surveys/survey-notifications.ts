import type { NotificationKind } from '@/domain/notifications/notification';

import { notifyAvailableMembers } from '../notifications/notify-available-members';
import type { NewNotification } from '../notifications/send-notifications';
import { queryOrganisation } from '../platform/documents';
import type { SurveyAddress } from './survey-documents';

/** The members that one step of a job notifies. */
export const NOTIFICATION_PAGE_SIZE = 200;

export function createSurveyNotification(
  { id, orgId }: SurveyAddress,
  kind: NotificationKind,
): Omit<NewNotification, 'recipientId'> {
  return { orgId, kind, actorId: null, targetId: id, eventKey: id };
}

export async function notifyAdmins(address: SurveyAddress, kind: NotificationKind): Promise<void> {
  const admins = await queryOrganisation('members', address.orgId)
    .where('role', '==', 'admin')
    .select()
    .get();
  await notifyAvailableMembers(
    admins.docs.map(({ id }) => id),
    createSurveyNotification(address, kind),
  );
}
