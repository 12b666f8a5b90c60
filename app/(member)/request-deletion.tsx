export { RequestDeletionScreen as default } from '@/components/privacy/request-deletion-screen';
