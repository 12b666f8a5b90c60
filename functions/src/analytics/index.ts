import type { Feature } from '../platform/feature';
import { getAnalytics } from './get-analytics';
import {
  reviseAnalyticsOnActivity,
  reviseAnalyticsOnFeedback,
  reviseAnalyticsOnMember,
  reviseAnalyticsOnRecognition,
  reviseAnalyticsOnReview,
} from './revision-triggers';

export const analyticsFeature: Feature = {
  callables: [getAnalytics],
  triggers: {
    feedbackCreated: reviseAnalyticsOnFeedback,
    memberActivityWritten: reviseAnalyticsOnActivity,
    memberUpdated: reviseAnalyticsOnMember,
    recognitionWritten: reviseAnalyticsOnRecognition,
    reviewAnswersCreated: reviseAnalyticsOnReview,
  },
};
