export { OneOnOnesScreen as default } from '@/components/one-on-ones/one-on-ones-screen';
