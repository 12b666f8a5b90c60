import type { Feature } from '../platform/feature';
import { changeCompanyGoal } from './change-company-goal';
import { sendGoalReminders } from './send-goal-reminders';

export const goalsFeature: Feature = {
  callables: [changeCompanyGoal],
  sweepTasks: [sendGoalReminders],
};
