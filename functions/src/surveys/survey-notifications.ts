import type { NotificationKind } from '@/domain/notifications/notification';

import type { NewNotification } from '../notifications/send-notifications';
import type { SurveyAddress } from './survey-documents';

/** The members that one step of a job notifies. */
export const NOTIFICATION_PAGE_SIZE = 200;

export function createSurveyNotification(
  { id, orgId }: SurveyAddress,
  kind: NotificationKind,
): Omit<NewNotification, 'recipientId'> {
  return { orgId, kind, actorId: null, targetId: id, eventKey: id };
}
