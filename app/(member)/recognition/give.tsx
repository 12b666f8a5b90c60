export { GiveRecognitionScreen as default } from '@/components/recognition/give-recognition-screen';
