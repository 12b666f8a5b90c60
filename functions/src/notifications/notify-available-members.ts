import { isAvailableMember } from '@/domain/members/member';

import { readReportingLines } from '../directory/read-reporting-lines';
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
