export { GoalsScreen as default } from '@/components/goals/goals-screen';
