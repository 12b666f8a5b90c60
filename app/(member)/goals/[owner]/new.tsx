export { NewGoalScreen as default } from '@/components/goals/goal-form-screens';
