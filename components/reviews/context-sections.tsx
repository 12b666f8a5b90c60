import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { CardSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { formatCalendarDate } from '@/domain/dates/format-date';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { createPair } from '@/domain/one-on-ones/pair';
import { useToday } from '@/hooks/dates/use-now';
import { useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { useLastCycle } from '@/hooks/reviews/use-last-cycle';
import { createPairNotesQuery } from '@/lib/one-on-ones/one-on-one-queries';

import { SubjectResults } from './subject-results';

interface SectionProps {
  subject: DirectoryMember;
}

function ContextStatus({
  result,
  emptyMessage,
}: {
  result: Pick<LiveQueryResult<unknown>, 'status' | 'refresh'>;
  emptyMessage: string;
}): ReactElement {
  return (
    <LiveStatusView
      status={result.status}
      onRetry={result.refresh}
      skeleton={<CardSkeleton />}
      empty={<EmptyState icon="inbox" tone="neutral" title="Nothing here yet" message={emptyMessage} />}
    />
  );
}

export function NotesContext({ subject }: SectionProps): ReactElement {
  const session = useSession();
  const result = useLiveQuery(createPairNotesQuery(session, createPair(session.memberId, subject.id)));
  const notes = result.items.filter(({ isDeleted, agenda }) => !isDeleted && agenda.length > 0);
  const today = useToday();

  return (
    <>
      {notes.length === 0 && !result.hasMore && (
        <ContextStatus result={result} emptyMessage="The agendas of your 1:1s together appear here." />
      )}
      {notes.map(({ id, meetingDate, agenda }) => (
        <Card key={id}>
          <Text variant="headline">{formatCalendarDate(meetingDate, today)}</Text>
          {agenda.map((item) => (
            <AgendaLine key={item.id} text={item.text} isDone={item.done} />
          ))}
        </Card>
      ))}
      {result.hasMore && <Button label="Show earlier" variant="ghost" compact onPress={result.loadMore} />}
    </>
  );
}

export function LastCycleContext({ subject }: SectionProps): ReactElement {
  const { cycle, ...result } = useLastCycle(subject.id);
  if (!cycle)
    return <ContextStatus result={result} emptyMessage="Reviews from a closed cycle appear here." />;

  return (
    <>
      <SectionHeader compact title={cycle.name} subtitle={formatCycleDates(cycle)} />
      <SubjectResults cycle={cycle} subjectId={subject.id} isInSheet />
    </>
  );
}

function AgendaLine({ text, isDone }: { text: string; isDone: boolean }): ReactElement {
  return (
    <View accessible aria-label={isDone ? `Done: ${text}` : text} style={styles.agendaLine}>
      <Icon
        inline
        name={isDone ? 'check-circle' : 'radio-button-unchecked'}
        tone={isDone ? 'success' : 'secondary'}
      />
      <View style={styles.agendaText}>
        <ExpandableText text={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  agendaLine: { flexDirection: 'row', gap: spacing.sm },
  agendaText: { flex: 1 },
});
