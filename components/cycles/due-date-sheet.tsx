import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { spacing } from '@/constants/theme';
import { isCycleOverdue, type Cycle } from '@/domain/cycles/cycle';
import { addCalendarDays } from '@/domain/dates/calendar-date';
import { useAmendCycle } from '@/hooks/cycles/use-cycle-actions';
import { useToday } from '@/hooks/dates/use-now';

const EXTENSIONS = [
  { label: '+3 days', dayCount: 3 },
  { label: '+1 week', dayCount: 7 },
  { label: '+2 weeks', dayCount: 14 },
];

interface DueDateSheetProps {
  visible: boolean;
  cycle: Cycle;
  onClose: () => void;
}

export function DueDateSheet({ cycle, ...sheetProps }: DueDateSheetProps): ReactElement {
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const amend = useAmendCycle(cycle.id, sheetProps.onClose);
  const dueDate = chosenDate ?? cycle.dueDate;
  const extensionStartDate = isCycleOverdue(cycle, today) ? today : cycle.dueDate;

  return (
    <BottomSheet
      {...sheetProps}
      title="Change due date"
      onClosed={() => setChosenDate(null)}
      footer={
        <Button
          label="Save"
          disabled={dueDate === cycle.dueDate}
          onPress={() => amend.run({ type: 'change_due_date', dueDate })}
        />
      }
    >
      <DateField
        label="Due date"
        hint="Reviews stay editable after it, until you close the cycle."
        value={dueDate}
        minDate={cycle.startDate}
        onChange={setChosenDate}
      />
      <View style={styles.extensions}>
        {EXTENSIONS.map(({ label, dayCount }) => {
          const date = addCalendarDays(extensionStartDate, dayCount);
          return (
            <Chip key={label} label={label} selected={date === dueDate} onPress={() => setChosenDate(date)} />
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  extensions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
