export { ReviewsScreen as default } from '@/components/reviews/reviews-screen';
