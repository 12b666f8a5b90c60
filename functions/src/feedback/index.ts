import type { Feature } from '../platform/feature';
import { replyToFeedback } from './reply-to-feedback';

export const feedbackFeature: Feature = {
  callables: [replyToFeedback],
};
