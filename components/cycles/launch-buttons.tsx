import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import type { Cycle } from '@/domain/cycles/cycle';
import { getDueDate } from '@/domain/cycles/cycle-dates';
import { formatCalendarDate, formatLongCalendarDate } from '@/domain/dates/format-date';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';
import { formatCount } from '@/domain/text/format-count';
import { useScheduleLaunch } from '@/hooks/cycles/use-cycle-actions';
import { useToday } from '@/hooks/dates/use-now';

interface LaunchButtonsProps {
  cycle: Cycle;
  assignmentCount: number;
  /** The number of managers with too few reports for their upward reviews to be published. */
  smallPoolCount: number;
  disabled: boolean;
  onLaunch: () => unknown;
}

function listLaunchWarnings(cycle: Cycle, smallPoolCount: number, today: string): string[] {
  const { nominationLimit, peerReviews } = cycle.settings;
  return [
    today > getDueDate(cycle, 'self') &&
      (today > cycle.dueDate
        ? 'The due date has passed, so every review will be overdue at once.'
        : 'The earlier due date has passed, so some reviews will be overdue at once.'),
    today < cycle.startDate &&
      `This cycle isn’t due to start until ${formatLongCalendarDate(cycle.startDate)}. Launching opens it today.`,
    smallPoolCount > 0 &&
      `Upward reviews of ${formatCount(smallPoolCount, 'manager')} can’t be shown: they have fewer than ${MIN_POOL_SIZE} reports.`,
    peerReviews === 'pooled' &&
      (nominationLimit ?? MIN_POOL_SIZE) < MIN_POOL_SIZE &&
      `People can nominate fewer than the ${MIN_POOL_SIZE} peers that anonymous reviews need.`,
  ].filter((warning) => warning !== false);
}

export function LaunchButtons({
  cycle,
  assignmentCount,
  smallPoolCount,
  disabled,
  onLaunch,
}: LaunchButtonsProps): ReactElement {
  const today = useToday();
  const schedule = useScheduleLaunch(cycle.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isEarly = today < cycle.startDate;
  const startLabel = formatCalendarDate(cycle.startDate, today).replace('Tomorrow', 'tomorrow');

  return (
    <>
      {isEarly && cycle.scheduledById === undefined && (
        <Button
          label={`Schedule for ${startLabel}`}
          icon="schedule-send"
          disabled={disabled}
          onPress={() => schedule.run(true)}
        />
      )}
      <Button
        label="Launch cycle"
        icon="rocket-launch"
        variant={isEarly ? 'secondary' : 'primary'}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Launch this cycle?"
        message={`This assigns ${formatCount(assignmentCount, 'review')} and tells each reviewer. The questions and settings can’t be changed afterwards.`}
        confirmLabel="Launch now"
        onConfirm={onLaunch}
        onClose={() => setIsConfirming(false)}
      >
        {listLaunchWarnings(cycle, smallPoolCount, today).map((warning) => (
          <Notice key={warning} tone="warning" message={warning} />
        ))}
      </ConfirmSheet>
    </>
  );
}
