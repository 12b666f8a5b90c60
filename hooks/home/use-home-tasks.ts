import { useFeedbackTasks } from '@/hooks/feedback/use-feedback-tasks';
import { useOneOnOneTasks } from '@/hooks/one-on-ones/use-one-on-one-tasks';
import { useReviewTasks } from '@/hooks/reviews/use-review-tasks';

import type { HomeTask } from './home-task';

export function useHomeTasks(): HomeTask[] {
  const feedbackTasks = useFeedbackTasks();
  const reviewTasks = useReviewTasks();
  const oneOnOneTasks = useOneOnOneTasks();
  return [...feedbackTasks, ...reviewTasks, ...oneOnOneTasks];
}
