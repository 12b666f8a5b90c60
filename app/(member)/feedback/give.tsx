export { GiveFeedbackScreen as default } from '@/components/feedback/give-feedback-screen';
