import type { Feature } from '../platform/feature';
import { recordFeedbackEvent, recordRecognitionEvent } from './event-triggers';
import { getAnalytics } from './get-analytics';
import {
  reviseAnalyticsOnActivity,
  reviseAnalyticsOnMember,
  reviseAnalyticsOnReview,
} from './revision-triggers';
import { summariseOrganisationJob } from './summary-job';

export const analyticsFeature: Feature = {
  callables: [getAnalytics],
  jobs: [summariseOrganisationJob],
  triggers: {
    feedbackCreated: recordFeedbackEvent,
    memberActivityWritten: reviseAnalyticsOnActivity,
    memberUpdated: reviseAnalyticsOnMember,
    recognitionWritten: recordRecognitionEvent,
    reviewAnswersCreated: reviseAnalyticsOnReview,
  },
};
