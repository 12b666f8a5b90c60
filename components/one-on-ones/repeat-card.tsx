import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useSession } from '@/context/session-context';
import { describeSeries } from '@/domain/one-on-ones/format-schedule';
import type { PairOverview } from '@/domain/one-on-ones/pair-overview';
import { NO_REPEAT, type Schedule } from '@/domain/one-on-ones/schedule';
import { isInSeries, seriesSchema, type SeriesRule } from '@/domain/one-on-ones/series';
import { getDeviceTimeZone } from '@/domain/organisations/time-zones';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { updateMeeting } from '@/stores/one-on-ones/note-edits';

import { ScheduleSheet } from './schedule-sheet';

/** The pair's repeat. A change to it is an edit of its first meeting after today, so it works offline. */
export function RepeatCard({ pair, series }: { pair: PairOverview; series: SeriesRule }): ReactElement {
  const session = useSession();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'menu' | 'change' | 'end' | null>(null);
  const occurrences = pair.meetings.filter((meeting) => isInSeries(meeting, series) && !meeting.isSkipped);
  // The latest occurrence is the fallback until the server has created the next dates.
  const meeting = occurrences.find(({ meetingDate }) => meetingDate > today) ?? occurrences.at(-1);
  const closeSheet = (): void => setOpenSheet(null);

  const update = useAction(
    async (changes: Partial<Schedule> & { isDeleted?: boolean }) => {
      if (meeting) await updateMeeting(session, meeting, () => changes);
      closeSheet();
    },
    { failureMessage: STORAGE_FAILURE_MESSAGE },
  );

  return (
    <>
      <ListGroup>
        <ListRow
          {...describeSeries(series, getDeviceTimeZone())}
          icon="repeat"
          iconTone="info"
          onPress={meeting && (() => setOpenSheet('menu'))}
        />
      </ListGroup>
      {meeting && (
        <>
          <ActionSheet
            visible={openSheet === 'menu'}
            title="This repeat"
            onClose={closeSheet}
            actions={[
              { label: 'Change the repeat', icon: 'edit-calendar', onPress: () => setOpenSheet('change') },
              {
                label: 'End the repeat',
                icon: 'event-busy',
                destructive: true,
                onPress: () => setOpenSheet('end'),
              },
            ]}
          />
          <ScheduleSheet
            visible={openSheet === 'change'}
            title="Change the repeat"
            confirmLabel="Save"
            message="This changes the 1:1 on this date and all that follow."
            initialSchedule={meeting}
            repeatOptions={seriesSchema.shape.repeat.options}
            otherMeetings={pair.meetings.filter((otherMeeting) => otherMeeting !== meeting)}
            onConfirm={update.run}
            onClose={closeSheet}
          />
          <ConfirmSheet
            visible={openSheet === 'end'}
            title="End this repeat?"
            message="Its dates after today are removed from both your calendars. A 1:1 that already has an agenda stays."
            confirmLabel="End repeat"
            cancelLabel="Keep it"
            destructive
            onConfirm={() => update.run({ ...NO_REPEAT, isDeleted: meeting.meetingDate > today })}
            onClose={closeSheet}
          />
        </>
      )}
    </>
  );
}
