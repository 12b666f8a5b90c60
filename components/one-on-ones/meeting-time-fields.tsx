import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TimeField } from '@/components/ui/time-field';
import { spacing } from '@/constants/theme';
import { DURATION_OPTIONS_MINUTES, REMINDER_OPTIONS_MINUTES } from '@/domain/one-on-ones/schedule';
import type { ScheduleValues } from '@/domain/one-on-ones/schedule-values';

import { ChipField } from './chip-field';

const REMINDER_LABELS: Record<(typeof REMINDER_OPTIONS_MINUTES)[number], string> = {
  10: '10 min',
  60: '1 hour',
  1440: '1 day',
};

const DURATION_OPTIONS = DURATION_OPTIONS_MINUTES.map((value) => ({ value, label: `${value} min` }));
const REMINDER_OPTIONS = [
  { value: null, label: 'None' },
  ...REMINDER_OPTIONS_MINUTES.map((value) => ({ value, label: REMINDER_LABELS[value] })),
];

interface MeetingTimeFieldsProps {
  values: ScheduleValues;
  onChange: (changes: Partial<ScheduleValues>) => void;
}

/** The optional start time and, once there is one, the length and the reminder. */
export function MeetingTimeFields({ values, onChange }: MeetingTimeFieldsProps): ReactElement {
  const hasTime = values.startTime !== null;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <TimeField
            label="Time"
            value={values.startTime}
            onChange={(startTime) => onChange({ startTime })}
          />
        </View>
        {hasTime && (
          <IconButton
            icon="close"
            label="Remove the time"
            tone="secondary"
            onPress={() => onChange({ startTime: null })}
          />
        )}
      </View>
      {hasTime && (
        <>
          <ChipField
            label="Length"
            options={DURATION_OPTIONS}
            value={values.durationMinutes}
            onChange={(durationMinutes) => onChange({ durationMinutes })}
          />
          <ChipField
            label="Remind us before"
            options={REMINDER_OPTIONS}
            value={values.reminderMinutes}
            onChange={(reminderMinutes) => onChange({ reminderMinutes })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  field: { flex: 1 },
});
