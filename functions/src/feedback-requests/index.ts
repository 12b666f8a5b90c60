export { requestFeedback } from './request-feedback';
export { resolveFeedbackRequest } from './resolve-feedback-request';
