import { describeDueDate } from '@/domain/reviews/assignment-status';
import { formatCount } from '@/domain/text/format-count';

import { isCycleOverdue, type Cycle } from './cycle';
import { sumCompletions, type CycleProgress, type OutstandingMember, type TaskKind } from './cycle-progress';
import { hasPools, type CycleSettings } from './cycle-settings';

export type CycleStage = 'nominate' | 'review' | 'close' | 'calibrate' | 'share';

export interface NextStep {
  stage: CycleStage;
  title: string;
  message: string;
  action: 'approve' | 'remind' | 'close';
}

export const STAGE_LABELS: Record<CycleStage, string> = {
  nominate: 'Nominate',
  review: 'Review',
  close: 'Close',
  calibrate: 'Calibrate',
  share: 'Share',
};

export function listStages({ nominationLimit, hasCalibration, release }: CycleSettings): CycleStage[] {
  const stages: (CycleStage | false)[] = [
    nominationLimit !== null && 'nominate',
    'review',
    'close',
    hasCalibration && 'calibrate',
    release === 'by_manager' && 'share',
  ];
  return stages.filter((stage) => stage !== false);
}

/** The overall rate lags behind pooled reviews, so only the named ones have a true count. */
function describeOutstandingReviews(settings: CycleSettings, kinds: CycleProgress['kinds']): string {
  const { submittedCount, totalCount } = sumCompletions(Object.values(kinds));
  const noun = hasPools(settings) ? 'named review' : 'review';
  return submittedCount === totalCount
    ? `Every ${noun} is in`
    : `${formatCount(totalCount - submittedCount, noun)} not submitted`;
}

/** Returns the admin's next step in an open cycle. Missing nominations block it only until they are due. */
export function findNextStep(
  cycle: Cycle,
  { overall, kinds, nominations }: CycleProgress,
  today: string,
): NextStep {
  const { nominationDueDate = cycle.dueDate } = cycle;
  const isComplete = overall.submittedCount === overall.totalCount;
  const title = describeOutstandingReviews(cycle.settings, kinds);

  if (isCycleOverdue(cycle, today) && !isComplete) {
    const message = 'The due date has passed. Reviews stay editable until you close the cycle.';
    return { stage: 'close', title, message, action: 'close' };
  }
  const isNominating = today <= nominationDueDate;
  if (nominations.waiting > 0) {
    return {
      stage: isNominating ? 'nominate' : 'review',
      title: `${formatCount(nominations.waiting, 'person', 'people')} waiting for approval`,
      message: 'Their peers are asked once their manager approves, or you do.',
      action: 'approve',
    };
  }
  if (nominations.not_started > 0 && isNominating) {
    return {
      stage: 'nominate',
      title: `${formatCount(nominations.not_started, 'person', 'people')} still to nominate`,
      message: `${describeDueDate(nominationDueDate, today)}. Other reviews can be written meanwhile.`,
      action: 'remind',
    };
  }
  if (!isComplete) {
    const message = `${describeDueDate(cycle.dueDate, today)}. Reminders also go out by themselves.`;
    return { stage: 'review', title, message, action: 'remind' };
  }
  return {
    stage: 'close',
    title,
    message: 'Close the cycle to move on to the results.',
    action: 'close',
  };
}

const TASK_DESCRIPTIONS: Record<TaskKind, (count: number) => string> = {
  nomination: () => 'Nominations',
  approval: (count) => formatCount(count, 'approval'),
  self: () => 'Self-review',
  manager: (count) => formatCount(count, 'manager review'),
  peer: (count) => formatCount(count, 'peer review'),
};

/** Returns a line such as "Self-review · 3 manager reviews". */
export function describeTasks({ taskCounts }: OutstandingMember): string {
  return Object.entries(TASK_DESCRIPTIONS)
    .flatMap(([kind, describe]) => {
      const count = taskCounts[kind as TaskKind];
      return count ? describe(count) : [];
    })
    .join(' · ');
}
