export { EnterCodeScreen as default } from '@/components/sign-in/enter-code-screen';
