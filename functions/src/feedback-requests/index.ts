import type { Feature } from '../platform/feature';
import { requestFeedback } from './request-feedback';
import { resolveFeedbackRequest } from './resolve-feedback-request';

export const feedbackRequestsFeature: Feature = {
  callables: [requestFeedback, resolveFeedbackRequest],
};
