import type { Feature } from '../platform/feature';
import { submitReview } from './submit-review';

export const reviewsFeature: Feature = {
  callables: [submitReview],
};
