import { useFeedbackTasks } from '@/hooks/feedback/use-feedback-tasks';

import type { HomeTask } from './home-task';

export function useHomeTasks(): HomeTask[] {
  const feedbackTasks = useFeedbackTasks();
  return [...feedbackTasks];
}
