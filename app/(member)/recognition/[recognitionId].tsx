export { RecognitionDetailScreen as default } from '@/components/recognition/recognition-detail-screen';
