export { ShareResultsScreen as default } from '@/components/sharing/share-results-screen';
