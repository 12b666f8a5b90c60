export { ReviewScreen as default } from '@/components/reviews/review-screen';
