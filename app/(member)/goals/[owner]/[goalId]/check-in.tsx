export { CheckInScreen as default } from '@/components/goals/check-in-screen';
