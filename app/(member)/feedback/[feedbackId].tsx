export { FeedbackDetailScreen as default } from '@/components/feedback/feedback-detail-screen';
