import {
  declineFeedbackRequestOperation,
  reopenFeedbackRequestOperation,
  requestFeedbackOperation,
} from '@/lib/feedback-requests/feedback-request-operations';
import { replyToFeedbackOperation, sendFeedbackOperation } from '@/lib/feedback/feedback-operations';
import { changeGoalOperation } from '@/lib/goals/goal-operations';
import {
  markAllNotificationsReadOperation,
  markNotificationReadOperation,
  saveDigestSettingOperation,
  savePreferencesOperation,
} from '@/lib/notifications/notification-operations';
import { syncPairOperation } from '@/lib/one-on-ones/one-on-one-operations';
import { applaudOperation, sendRecognitionOperation } from '@/lib/recognition/recognition-operations';
import { startReviewOperation } from '@/lib/reviews/review-operations';
import { submitSurveyResponseOperation } from '@/lib/surveys/survey-operations';

import type { OutboxOperation } from './outbox-operation';

export const OUTBOX_OPERATIONS: readonly OutboxOperation[] = [
  sendFeedbackOperation,
  replyToFeedbackOperation,
  requestFeedbackOperation,
  declineFeedbackRequestOperation,
  reopenFeedbackRequestOperation,
  sendRecognitionOperation,
  applaudOperation,
  changeGoalOperation,
  syncPairOperation,
  startReviewOperation,
  submitSurveyResponseOperation,
  markNotificationReadOperation,
  markAllNotificationsReadOperation,
  savePreferencesOperation,
  saveDigestSettingOperation,
];
