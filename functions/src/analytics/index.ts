export { getAnalytics } from './get-analytics';
export {
  reviseAnalyticsOnActivity,
  reviseAnalyticsOnFeedback,
  reviseAnalyticsOnMember,
  reviseAnalyticsOnRecognition,
  reviseAnalyticsOnReview,
} from './revision-triggers';
