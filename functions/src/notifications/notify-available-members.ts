import { isAvailableMember } from '@/domain/members/member';

import { readReportingLines } from '../directory/read-reporting-lines';
import { queryOrganisation } from '../platform/documents';
import { sendNotifications, type NewNotification } from './send-notifications';

/**
 * Notifies the distinct `memberIds` that are invited or active, and returns their count. An event can
 * outlive its recipient, and must then store nothing about them.
 */
export async function notifyAvailableMembers(
  memberIds: readonly string[],
  notification: Omit<NewNotification, 'recipientId'>,
): Promise<number> {
  const membersById = await readReportingLines(notification.orgId, memberIds);
  const recipientIds = [...membersById].filter(([, member]) => isAvailableMember(member)).map(([id]) => id);
  await sendNotifications(recipientIds.map((recipientId) => ({ ...notification, recipientId })));
  return recipientIds.length;
}

export async function notifyAdmins(
  notification: Omit<NewNotification, 'recipientId'>,
  excludedId?: string,
): Promise<void> {
  const admins = await queryOrganisation('members', notification.orgId)
    .where('role', '==', 'admin')
    .select()
    .get();
  await notifyAvailableMembers(
    admins.docs.map(({ id }) => id).filter((id) => id !== excludedId),
    notification,
  );
}
