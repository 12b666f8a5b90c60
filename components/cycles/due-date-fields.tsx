import type { ReactElement } from 'react';

import { Checkbox } from '@/components/ui/checkbox';
import { DateField } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { addCalendarDays, countCalendarDays } from '@/domain/dates/calendar-date';
import { useToday } from '@/hooks/dates/use-now';

/** The share of a cycle's days that a new earlier due date leaves for manager reviews. */
const MANAGER_TIME_SHARE = 1 / 4;
const EARLY_DUE_DATE_LABEL = 'All but manager reviews are due earlier';

interface DueDateFieldsProps {
  minDate: string;
  dueDate: string;
  earlyDueDate: string | null;
  onDueDateChange: (date: string) => void;
  onEarlyDueDateChange: (date: string | null) => void;
  dueDateError?: string;
  earlyDueDateError?: string;
}

export function DueDateFields(props: DueDateFieldsProps): ReactElement {
  const { minDate, dueDate, earlyDueDate, onEarlyDueDateChange } = props;
  const today = useToday();
  const managerDayCount = Math.max(1, Math.round(countCalendarDays(minDate, dueDate) * MANAGER_TIME_SHARE));

  return (
    <>
      <DateField
        label="Due date"
        value={dueDate}
        minDate={minDate}
        onChange={props.onDueDateChange}
        error={props.dueDateError}
      />
      <Checkbox
        label={EARLY_DUE_DATE_LABEL}
        checked={earlyDueDate !== null}
        onChange={(isChecked) =>
          onEarlyDueDateChange(isChecked ? addCalendarDays(dueDate, -managerDayCount) : null)
        }
      >
        <Text variant="subhead">{EARLY_DUE_DATE_LABEL}</Text>
      </Checkbox>
      {earlyDueDate !== null && (
        <DateField
          label="Earlier due date"
          hint="Leaves managers time to write theirs afterwards."
          value={earlyDueDate}
          minDate={minDate}
          onChange={onEarlyDueDateChange}
          error={props.earlyDueDateError}
        />
      )}
      {(earlyDueDate ?? dueDate) < today && (
        <Notice
          tone="warning"
          icon="schedule"
          message={`The ${dueDate < today ? '' : 'earlier '}due date has passed, so unsubmitted reviews will show as overdue.`}
        />
      )}
    </>
  );
}
