export { ResultsScreen as default } from '@/components/reviews/results-screen';
