export { OwnerGoalsScreen as default } from '@/components/goals/goals-screen';
