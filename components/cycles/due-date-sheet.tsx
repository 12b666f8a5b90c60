import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import { isCycleOverdue, type Cycle } from '@/domain/cycles/cycle';
import { getActualStartDate } from '@/domain/cycles/cycle-dates';
import { addCalendarDays } from '@/domain/dates/calendar-date';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { useAmendCycle } from '@/hooks/cycles/use-cycle-actions';
import { useToday } from '@/hooks/dates/use-now';

import { DueDateFields } from './due-date-fields';

const EXTENSIONS = [
  { label: '+3 days', dayCount: 3 },
  { label: '+1 week', dayCount: 7 },
  { label: '+2 weeks', dayCount: 14 },
];

interface DueDates {
  dueDate: string;
  earlyDueDate: string | null;
}

interface DueDateSheetProps {
  visible: boolean;
  cycle: Cycle;
  onClose: () => void;
}

export function DueDateSheet({ cycle, ...sheetProps }: DueDateSheetProps): ReactElement {
  const today = useToday();
  const [changes, setChanges] = useState<Partial<DueDates>>({});
  const amend = useAmendCycle(cycle.id, sheetProps.onClose);
  const { dueDate = cycle.dueDate, earlyDueDate = cycle.settings.earlyDueDate } = changes;
  const isUnchanged = dueDate === cycle.dueDate && earlyDueDate === cycle.settings.earlyDueDate;
  const isOrderInvalid = earlyDueDate !== null && earlyDueDate >= dueDate;
  const extensionStartDate = isCycleOverdue(cycle, today) ? today : cycle.dueDate;

  function changeDates(newChanges: Partial<DueDates>): void {
    amend.dismissRetry();
    setChanges({ ...changes, ...newChanges });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title="Change due date"
      onClosed={() => setChanges({})}
      footer={
        <Button
          label="Save"
          disabled={isUnchanged || isOrderInvalid}
          onPress={() => amend.run({ type: 'change_due_date', dueDate, earlyDueDate })}
        />
      }
    >
      <View style={styles.extensions}>
        {EXTENSIONS.map(({ label, dayCount }) => {
          const date = addCalendarDays(extensionStartDate, dayCount);
          return (
            <Chip
              key={label}
              label={label}
              selected={date === dueDate}
              onPress={() => changeDates({ dueDate: date })}
            />
          );
        })}
      </View>
      <DueDateFields
        minDate={getActualStartDate(cycle, today)}
        dueDate={dueDate}
        earlyDueDate={earlyDueDate}
        onDueDateChange={(date) => changeDates({ dueDate: date })}
        onEarlyDueDateChange={(date) => changeDates({ earlyDueDate: date })}
        earlyDueDateError={isOrderInvalid ? getReasonMessage('due_date_before_early_due_date') : undefined}
      />
      <Notice inline message="Reviews stay editable after they’re due, until you close the cycle." />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  extensions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
