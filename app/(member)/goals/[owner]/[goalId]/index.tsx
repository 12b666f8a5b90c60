export { GoalScreen as default } from '@/components/goals/goal-screen';
