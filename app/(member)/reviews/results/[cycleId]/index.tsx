export { ResultsScreen as default } from '@/components/results/results-screen';
