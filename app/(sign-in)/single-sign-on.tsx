export { SingleSignOnScreen as default } from '@/components/sign-in/single-sign-on-screen';
