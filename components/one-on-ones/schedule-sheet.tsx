import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import { useOrganisation } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { addCalendarDays } from '@/domain/dates/calendar-date';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { describeRepeat, REPEAT_LABELS } from '@/domain/one-on-ones/format-schedule';
import type { Meeting } from '@/domain/one-on-ones/meeting';
import { NO_REPEAT, toSchedule, type Repeat, type Schedule } from '@/domain/one-on-ones/schedule';
import {
  parseScheduleValues,
  toScheduleValues,
  type ScheduleValues,
} from '@/domain/one-on-ones/schedule-values';
import { getDeviceTimeZone, isValidTimeZone } from '@/domain/organisations/time-zones';
import { useToday } from '@/hooks/dates/use-now';

import { ChipField, ChipOptions } from './chip-field';
import { MeetingTimeFields } from './meeting-time-fields';
import { PastDateNotice } from './past-date-notice';

const DATE_SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'In a week', dayOffset: 7 },
];

interface ScheduleSheetProps extends SheetProps {
  confirmLabel: string;
  initialSchedule: Schedule;
  /** The selectable repeats. When empty, the meeting's repeat is unchanged. */
  repeatOptions: readonly Repeat[];
  /** Says which meetings the change applies to. */
  message?: string;
  /** The pair's other meetings, whose dates are unavailable. */
  otherMeetings: readonly Meeting[];
  onConfirm: (schedule: Schedule) => unknown;
}

function describeTakenDate({ isSkipped }: Meeting): string {
  return isSkipped
    ? 'You two skipped a 1:1 on that day. Restore it, or choose another date.'
    : getReasonMessage('meeting_date_taken');
}

export function ScheduleSheet({
  confirmLabel,
  initialSchedule,
  repeatOptions,
  message,
  otherMeetings,
  onConfirm,
  onClosed,
  ...sheetProps
}: ScheduleSheetProps): ReactElement {
  const { createClientId } = useSession();
  const organisation = useOrganisation().timeZone;
  const today = useToday();
  const [changes, setChanges] = useState<Partial<ScheduleValues>>({});
  const [conflictingMeeting, setConflictingMeeting] = useState<Meeting | null>(null);
  const initialValues = toScheduleValues(initialSchedule, initialSchedule.repeat);
  const values = { ...initialValues, ...changes };
  const device = isValidTimeZone(getDeviceTimeZone()) ? getDeviceTimeZone() : organisation;
  const slot = parseScheduleValues(values, { device, organisation });

  function changeValues(newChanges: Partial<ScheduleValues>): void {
    setChanges({ ...changes, ...newChanges });
    setConflictingMeeting(null);
  }

  function createSchedule(): Schedule {
    const { repeat } = values;
    if (repeatOptions.length === 0) return { ...toSchedule(initialSchedule), ...slot };
    return { ...slot, ...(repeat === 'none' ? NO_REPEAT : { repeat, seriesId: createClientId() }) };
  }

  function confirmSchedule(): unknown {
    const sameDateMeeting = otherMeetings.find(({ meetingDate }) => meetingDate === slot.meetingDate);
    if (sameDateMeeting) return setConflictingMeeting(sameDateMeeting);
    // Saving changes initialSchedule, which must not show while the sheet closes.
    setChanges(values);
    // An unchanged repeat would otherwise be replaced by a new series, with new invitations.
    return onConfirm(shallow(values, initialValues) ? toSchedule(initialSchedule) : createSchedule());
  }

  function resetSheet(): void {
    setChanges({});
    setConflictingMeeting(null);
    onClosed?.();
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClosed={resetSheet}
      footer={<Button label={confirmLabel} onPress={confirmSchedule} />}
    >
      {!!message && <Notice inline icon="repeat" message={message} />}
      <View style={styles.date}>
        <DateField
          label="Date"
          value={values.date}
          error={conflictingMeeting ? describeTakenDate(conflictingMeeting) : undefined}
          onChange={(date) => changeValues({ date })}
        />
        <ChipOptions
          options={DATE_SHORTCUTS.map(({ label, dayOffset }) => ({
            label,
            value: addCalendarDays(today, dayOffset),
          }))}
          value={values.date}
          onChange={(date) => changeValues({ date })}
        />
      </View>
      <PastDateNotice meetingDate={slot.meetingDate} />
      <MeetingTimeFields values={values} onChange={changeValues} />
      {repeatOptions.length > 0 && (
        <ChipField
          label="Repeat"
          hint={values.repeat === 'none' ? undefined : describeRepeat(values.repeat, values.date)}
          options={repeatOptions.map((value) => ({ value, label: REPEAT_LABELS[value] }))}
          value={values.repeat}
          onChange={(repeat) => changeValues({ repeat })}
        />
      )}
      {slot.meetingDate >= today && (
        <Notice inline icon="mail-outline" message="You both get a calendar invitation by e-mail." />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  date: { gap: spacing.xs },
});
