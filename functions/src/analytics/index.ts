import type { Feature } from '../platform/feature';
import { recordFeedbackEvent, recordRecognitionEvent } from './event-triggers';
import { getAnalytics } from './get-analytics';
import {
  reviseAnalyticsOnActivity,
  reviseAnalyticsOnMember,
  reviseAnalyticsOnReview,
} from './revision-triggers';

export const analyticsFeature: Feature = {
  callables: [getAnalytics],
  triggers: {
    feedbackCreated: recordFeedbackEvent,
    memberActivityWritten: reviseAnalyticsOnActivity,
    memberUpdated: reviseAnalyticsOnMember,
    recognitionWritten: recordRecognitionEvent,
    reviewAnswersCreated: reviseAnalyticsOnReview,
  },
};
