import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { spacing } from '@/constants/theme';
import { addCalendarDays } from '@/domain/dates/calendar-date';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { REPEAT_LABELS } from '@/domain/one-on-ones/meeting';
import { repeatSchema } from '@/domain/one-on-ones/note';
import { useToday } from '@/hooks/dates/use-now';
import type { Schedule } from '@/stores/one-on-ones/note-edits';

import { PastDateNotice } from './past-date-notice';

const DATE_SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'In a week', dayOffset: 7 },
];

interface ScheduleSheetProps extends SheetProps {
  confirmLabel: string;
  initialSchedule: Schedule;
  /** The dates of the pair's other meetings. */
  takenDates: readonly string[];
  onConfirm: (schedule: Schedule) => unknown;
}

export function ScheduleSheet({
  confirmLabel,
  initialSchedule,
  takenDates,
  onConfirm,
  onClosed,
  ...sheetProps
}: ScheduleSheetProps): ReactElement {
  const today = useToday();
  const [changes, setChanges] = useState<Partial<Schedule>>({});
  const [refusedDate, setRefusedDate] = useState<string | null>(null);
  const { meetingDate, repeat } = { ...initialSchedule, ...changes };

  function confirmSchedule(): unknown {
    if (takenDates.includes(meetingDate)) return setRefusedDate(meetingDate);
    // Scheduling changes initialSchedule, which must not show while the sheet closes.
    setChanges({ meetingDate, repeat });
    return onConfirm({ meetingDate, repeat });
  }

  function resetSheet(): void {
    setChanges({});
    setRefusedDate(null);
    onClosed?.();
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClosed={resetSheet}
      footer={<Button label={confirmLabel} onPress={confirmSchedule} />}
    >
      <View style={styles.date}>
        <DateField
          label="Date"
          value={meetingDate}
          error={refusedDate === meetingDate ? getReasonMessage('meeting_date_taken') : undefined}
          onChange={(date) => setChanges({ ...changes, meetingDate: date })}
        />
        <View style={styles.chips}>
          {DATE_SHORTCUTS.map(({ label, dayOffset }) => {
            const date = addCalendarDays(today, dayOffset);
            return (
              <Chip
                key={label}
                label={label}
                selected={date === meetingDate}
                onPress={() => setChanges({ ...changes, meetingDate: date })}
              />
            );
          })}
        </View>
      </View>
      <PastDateNotice meetingDate={meetingDate} />
      <Field
        label="Repeat"
        hint={repeat === 'none' ? undefined : 'We’ll suggest the next date after each 1:1.'}
      >
        <View style={styles.chips}>
          {repeatSchema.options.map((option) => (
            <Chip
              key={option}
              label={REPEAT_LABELS[option]}
              selected={option === repeat}
              onPress={() => setChanges({ ...changes, repeat: option })}
            />
          ))}
        </View>
      </Field>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  date: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
