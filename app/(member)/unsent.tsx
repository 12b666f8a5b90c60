export { UnsentScreen as default } from '@/components/outbox/unsent-screen';
