import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { notifyAvailableMembers } from '../notifications/notify-available-members';
import type { UpdateEvent } from '../platform/triggers';
import { queryActiveAdmins } from './require-another-admin';

async function notifyAppliedChange(
  member: QueryDocumentSnapshot,
  outgoingManagerId: string | null,
  eventKey: string,
): Promise<void> {
  const { orgId, managerId, status } = member.data();
  // An invited member has not seen their previous manager yet.
  if (status === 'active') {
    const notification = { orgId, actorId: managerId, targetId: managerId, eventKey };
    await notifyAvailableMembers([member.id], { ...notification, kind: 'manager_changed' });
  }
  if (outgoingManagerId !== null) {
    const notification = { orgId, actorId: member.id, targetId: member.id, eventKey };
    await notifyAvailableMembers([outgoingManagerId], { ...notification, kind: 'report_moved' });
  }
}

async function notifyPendingChange(member: QueryDocumentSnapshot): Promise<void> {
  const { orgId, pendingManagerId } = member.data();
  const admins = await queryActiveAdmins(orgId).select().get();
  const otherAdminIds = admins.docs
    .map(({ id }) => id)
    .filter((id) => id !== pendingManagerId && id !== member.id);
  // The members of one import batch or team share a commit time, so an admin gets one entry for them all.
  const eventKey = `${pendingManagerId}_${member.updateTime.valueOf()}`;
  const notification = { orgId, actorId: pendingManagerId, targetId: null, eventKey };

  await notifyAvailableMembers([member.id], { ...notification, kind: 'manager_change_requested' });
  await notifyAvailableMembers(otherAdminIds, { ...notification, kind: 'manager_approval_requested' });
}

/** As a trigger, this covers every route: an edit, a successor, an import, a confirmation and a deletion. */
export async function notifyManagerChange({ id: eventId, data }: UpdateEvent): Promise<void> {
  if (!data || data.after.get('status') === 'deleted') return;
  const { before, after } = data;

  if (after.get('managerId') !== before.get('managerId')) {
    await notifyAppliedChange(after, before.get('managerId'), eventId);
  }
  if (after.get('pendingManagerId') && after.get('pendingManagerId') !== before.get('pendingManagerId')) {
    await notifyPendingChange(after);
  }
}
