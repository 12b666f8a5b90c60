import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { ApprovalRow, NominationRow } from '@/components/nominations/nomination-rows';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { describeDueDate } from '@/domain/reviews/assignment-status';
import { describeReleaseTime } from '@/domain/reviews/describe-review';
import { useToday } from '@/hooks/dates/use-now';
import { useOpenReviews, type CycleTasks } from '@/hooks/reviews/use-open-reviews';

import { AssignmentRow } from './assignment-row';
import { UnsendableDrafts } from './unsendable-drafts';

function CycleGroup({ cycle, assignments, nomination, waitingSubjectIds }: CycleTasks): ReactElement {
  const today = useToday();
  const submittedCount = assignments.filter(({ status }) => status === 'submitted').length;
  const isComplete =
    submittedCount === assignments.length &&
    nomination?.status !== 'not_started' &&
    waitingSubjectIds.length === 0;
  const resultsNote = assignments.some(({ kind }) => kind === 'self')
    ? ` You can read your reviews ${describeReleaseTime(cycle.settings)}.`
    : '';

  return (
    <ListGroup>
      <View style={styles.header}>
        <Text role="heading" variant="headline">
          {cycle.name}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" tone="secondary">
            {isComplete ? `All done for now.${resultsNote}` : describeDueDate(cycle.dueDate, today)}
          </Text>
          <Text variant="captionStrong" tone="secondary">
            {`${submittedCount} of ${assignments.length} submitted`}
          </Text>
        </View>
        <ProgressBar
          label="Your reviews"
          progress={submittedCount / Math.max(1, assignments.length)}
          tone={isComplete ? 'success' : 'brand'}
        />
      </View>
      {waitingSubjectIds.length > 0 && <ApprovalRow cycle={cycle} subjectIds={waitingSubjectIds} />}
      {nomination && <NominationRow cycle={cycle} nomination={nomination} />}
      {(waitingSubjectIds.length > 0 || assignments.some(({ kind }) => kind === 'manager')) && (
        <ListRow
          icon="groups"
          iconTone="info"
          title="Your team"
          subtitle="Who is waiting for whom"
          onPress={() => router.navigate(`/reviews/team/${cycle.id}`)}
        />
      )}
      {assignments.map((assignment) => (
        <AssignmentRow key={assignment.id} assignment={assignment} cycle={cycle} />
      ))}
    </ListGroup>
  );
}

export function CurrentReviews({ onShowPast }: { onShowPast: () => void }): ReactElement {
  const { status, groups, refresh } = useOpenReviews();

  return (
    <LiveList
      result={{ status, items: groups, refresh, hasMore: false, loadMore: () => undefined }}
      renderItem={({ item }) => <CycleGroup {...item} />}
      header={<UnsendableDrafts />}
      empty={
        <EmptyState
          icon="assignment-turned-in"
          title="No reviews to write"
          message="When a review cycle includes you, your reviews appear here."
          action={{ label: 'See past cycles', onPress: onShowPast }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.lg },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
