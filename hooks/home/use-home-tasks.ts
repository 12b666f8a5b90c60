import { sortTasksByUrgency } from '@/domain/home/task-urgency';
import { useToday } from '@/hooks/dates/use-now';
import { useFeedbackTasks } from '@/hooks/feedback/use-feedback-tasks';
import { useGoalTasks } from '@/hooks/goals/use-goal-tasks';
import { useManagerChangeTasks } from '@/hooks/members/use-manager-change-tasks';
import { useOneOnOneTasks } from '@/hooks/one-on-ones/use-one-on-one-tasks';
import { useUnsentTasks } from '@/hooks/outbox/use-unsent-items';
import { useDeletionRequestTasks } from '@/hooks/privacy/use-deletion-request-tasks';
import { useResultTasks } from '@/hooks/results/use-result-tasks';
import { useReviewTasks } from '@/hooks/reviews/use-review-tasks';
import { useSurveyTasks } from '@/hooks/surveys/use-survey-tasks';

import type { HomeTaskList } from './home-task';
import { useSetupTasks } from './use-setup';

/** The registry of task sources. Each feature has one entry in `lists`. */
export function useHomeTasks(): HomeTaskList {
  const today = useToday();
  const unsentTasks = useUnsentTasks();
  const lists = [
    useSetupTasks(),
    useOneOnOneTasks(),
    useReviewTasks(),
    useResultTasks(),
    useSurveyTasks(),
    useFeedbackTasks(),
    useGoalTasks(),
    useManagerChangeTasks(),
    useDeletionRequestTasks(),
  ];

  return {
    status: lists.find(({ status }) => status !== 'ready')?.status ?? 'ready',
    tasks: sortTasksByUrgency([...unsentTasks, ...lists.flatMap(({ tasks }) => tasks)], today),
    async refresh() {
      await Promise.all(lists.map((list) => list.refresh()));
    },
  };
}
