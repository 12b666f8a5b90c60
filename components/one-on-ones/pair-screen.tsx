import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { createNoteList, type NoteListEntry } from '@/domain/one-on-ones/note-list';
import { isInPair, parsePair, type Pair } from '@/domain/one-on-ones/pair';
import { createSchedule, repeatSchema, type Schedule } from '@/domain/one-on-ones/schedule';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useCarryOver } from '@/hooks/one-on-ones/use-carry-over';
import { useNoteDrafts, usePairOverview } from '@/hooks/one-on-ones/use-pairs';
import { createPairNotesQuery } from '@/lib/one-on-ones/one-on-one-queries';
import { scheduleMeeting } from '@/stores/one-on-ones/note-edits';

import { NotInPairScreen } from './not-in-pair-screen';
import { NoteListCard, openNote } from './note-card';
import { PairHeader } from './pair-header';
import { ScheduleSheet } from './schedule-sheet';

type ListItem = NoteListEntry | { id: string; title: string };

/** A section that holds only deleted meetings has no title, because most of those are not shown. */
function createSection(title: string, entries: readonly NoteListEntry[]): ListItem[] {
  return entries.some(({ isDeleted }) => !isDeleted) ? [{ id: title, title }, ...entries] : [...entries];
}

function renderListItem({ item }: { item: ListItem }): ReactElement {
  if ('title' in item) return <SectionHeader compact title={item.title} style={styles.sectionHeader} />;
  return <NoteListCard entry={item} />;
}

function PairNotes({ pair }: { pair: Pair }): ReactElement {
  const session = useSession();
  const today = useToday();
  const overview = usePairOverview(pair);
  const notes = useLiveQuery(createPairNotesQuery(session, pair));
  const drafts = useNoteDrafts().filter(({ noteId }) => parsePair(noteId).id === pair.id);
  const [isScheduling, setIsScheduling] = useState(false);
  const scheduledNoteIdRef = useRef<string | null>(null);
  useCarryOver(overview);

  // Notes load from the latest date, so the first page may lack the nearest upcoming ones.
  const summaries = overview.meetings.filter(({ meetingDate }) => !notes.isSynced || meetingDate >= today);
  const entries = createNoteList(notes.status === 'loading' ? [] : summaries, notes.items, drafts);
  const meetings = entries.filter(({ isDeleted }) => !isDeleted);
  const items = [
    ...createSection(
      'Upcoming',
      entries.filter(({ meetingDate }) => meetingDate >= today),
    ),
    ...createSection('Earlier', entries.filter(({ meetingDate }) => meetingDate < today).reverse()),
  ];

  const schedule = useAction(
    async (values: Schedule) => {
      scheduledNoteIdRef.current = (await scheduleMeeting(session, pair.id, values)).noteId;
      setIsScheduling(false);
    },
    { failureMessage: STORAGE_FAILURE_MESSAGE },
  );

  function openScheduledNote(): void {
    if (scheduledNoteIdRef.current) openNote(scheduledNoteIdRef.current);
    scheduledNoteIdRef.current = null;
  }

  const emptyState = (
    <EmptyState
      icon="event"
      title={overview.isCurrent ? 'No 1:1s yet' : 'No shared notes'}
      message={
        overview.isCurrent ? 'Pick a date, then build the agenda together.' : 'You two didn’t keep an agenda.'
      }
    />
  );

  return (
    <Screen
      title="1:1s"
      scrollable={false}
      footer={
        overview.isCurrent && (
          <Button label="Schedule a 1:1" icon="event" onPress={() => setIsScheduling(true)} />
        )
      }
    >
      <LiveList
        layout="rows"
        result={{ ...notes, items }}
        renderItem={renderListItem}
        header={
          <>
            <PairHeader pair={overview} />
            {entries.length > 0 && meetings.length === 0 && emptyState}
          </>
        }
        empty={emptyState}
      />
      <ScheduleSheet
        visible={isScheduling}
        title="Schedule a 1:1"
        confirmLabel="Schedule"
        message={overview.series ? 'This is an extra 1:1. Your repeat carries on.' : undefined}
        initialSchedule={createSchedule(today)}
        repeatOptions={overview.series ? [] : repeatSchema.options}
        otherMeetings={meetings}
        onConfirm={schedule.run}
        onClose={() => setIsScheduling(false)}
        onClosed={openScheduledNote}
      />
    </Screen>
  );
}

export function PairScreen(): ReactElement {
  const pair = parsePair(useLocalSearchParams<{ pairId: string }>().pairId);
  return isInPair(pair, useSession().memberId) ? (
    <PairNotes key={pair.id} pair={pair} />
  ) : (
    <NotInPairScreen />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
