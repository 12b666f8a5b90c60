import { useFeedbackTasks } from '@/hooks/feedback/use-feedback-tasks';
import { useReviewTasks } from '@/hooks/reviews/use-review-tasks';

import type { HomeTask } from './home-task';

export function useHomeTasks(): HomeTask[] {
  const feedbackTasks = useFeedbackTasks();
  const reviewTasks = useReviewTasks();
  return [...feedbackTasks, ...reviewTasks];
}
