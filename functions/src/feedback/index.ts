export { replyToFeedback } from './reply-to-feedback';
