export { RequestFeedbackScreen as default } from '@/components/feedback-requests/request-feedback-screen';
