export { EndGoalScreen as default } from '@/components/goals/end-goal-screen';
