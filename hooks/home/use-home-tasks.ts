import { useFeedbackTasks } from '@/hooks/feedback/use-feedback-tasks';
import { useManagerChangeTasks } from '@/hooks/members/use-manager-change-tasks';
import { useOneOnOneTasks } from '@/hooks/one-on-ones/use-one-on-one-tasks';
import { useUnsentTasks } from '@/hooks/outbox/use-unsent-items';
import { useResultTasks } from '@/hooks/results/use-result-tasks';
import { useReviewTasks } from '@/hooks/reviews/use-review-tasks';

import type { HomeTask, HomeTaskList } from './home-task';

/** The card shows its first rows only, so a long review cycle must not hide a failure or the next 1:1. */
function getPriority({ kind, isOverdue }: HomeTask): number {
  if (kind === 'unsent') return 0;
  if (isOverdue) return 1;
  return kind === 'meeting' || kind === 'manager_change' ? 2 : 3;
}

export function useHomeTasks(): HomeTaskList {
  const unsentTasks = useUnsentTasks();
  const lists = [
    useFeedbackTasks(),
    useReviewTasks(),
    useResultTasks(),
    useOneOnOneTasks(),
    useManagerChangeTasks(),
  ];

  return {
    status: lists.find(({ status }) => status !== 'ready')?.status ?? 'ready',
    tasks: [...unsentTasks, ...lists.flatMap(({ tasks }) => tasks)].sort(
      (first, second) => getPriority(first) - getPriority(second),
    ),
    async refresh() {
      await Promise.all(lists.map((list) => list.refresh()));
    },
  };
}
