export { NominateScreen as default } from '@/components/nominations/nominate-screen';
