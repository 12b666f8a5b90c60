import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { describeDueDate } from '@/domain/reviews/assignment-status';
import { useToday } from '@/hooks/dates/use-now';
import { useOpenReviews, type CycleAssignments } from '@/hooks/reviews/use-open-reviews';

import { AssignmentRow } from './assignment-row';
import { UnsendableDrafts } from './unsendable-drafts';

function CycleGroup({ cycle, assignments }: CycleAssignments): ReactElement {
  const today = useToday();
  const submittedCount = assignments.filter(({ status }) => status === 'submitted').length;
  const isComplete = submittedCount === assignments.length;

  return (
    <ListGroup>
      <View style={styles.header}>
        <Text role="heading" variant="headline">
          {cycle.name}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" tone="secondary">
            {isComplete ? 'All done. Results arrive when it closes.' : describeDueDate(cycle.dueDate, today)}
          </Text>
          <Text variant="captionStrong" tone="secondary">
            {`${submittedCount} of ${assignments.length} submitted`}
          </Text>
        </View>
        <ProgressBar
          label="Your reviews"
          progress={submittedCount / assignments.length}
          tone={isComplete ? 'success' : 'brand'}
        />
      </View>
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
