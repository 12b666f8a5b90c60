import type { Feature } from '../platform/feature';
import { reopenFeedbackRequest } from './reopen-feedback-request';
import { requestFeedback } from './request-feedback';
import { resolveFeedbackRequest } from './resolve-feedback-request';
import { withdrawFeedbackRequest } from './withdraw-feedback-request';

export const feedbackRequestsFeature: Feature = {
  callables: [requestFeedback, resolveFeedbackRequest, reopenFeedbackRequest, withdrawFeedbackRequest],
};
