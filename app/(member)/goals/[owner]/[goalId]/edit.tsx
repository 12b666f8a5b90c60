export { EditGoalScreen as default } from '@/components/goals/goal-form-screens';
