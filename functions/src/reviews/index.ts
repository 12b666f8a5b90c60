export { submitReview } from './submit-review';
