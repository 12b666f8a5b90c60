export { MyFeedbackScreen as default } from '@/components/feedback/my-feedback-screen';
