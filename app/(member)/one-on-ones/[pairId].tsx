export { PairScreen as default } from '@/components/one-on-ones/pair-screen';
