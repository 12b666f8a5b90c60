import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { RemindOutstandingButton } from '@/components/notifications/remind-outstanding-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroupItem } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { isCycleOverdue, type Cycle } from '@/domain/cycles/cycle';
import { useCycleProgress } from '@/hooks/cycles/use-cycle-statistics';
import { useToday } from '@/hooks/dates/use-now';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createOutstandingAssignmentsQuery } from '@/lib/cycles/cycle-queries';

import { CloseCycleSheet } from './close-cycle-sheet';
import { CompletionCard } from './completion-card';
import { ExportButton } from './export-button';
import { ReviewerRow } from './reviewer-row';

export function ProgressTab({ cycle }: { cycle: Cycle }): ReactElement {
  const outstanding = useLiveQuery(createOutstandingAssignmentsQuery(useSession(), cycle.id));
  const { refetch } = useCycleProgress(cycle);
  const isOpen = cycle.status === 'open';
  const isOverdue = isCycleOverdue(cycle, useToday());
  const [isClosing, setIsClosing] = useState(false);
  const closeAction = { label: 'Close cycle', onPress: () => setIsClosing(true) };

  async function refresh(): Promise<void> {
    await Promise.all([outstanding.refresh(), refetch()]);
  }

  return (
    <>
      <LiveList
        result={{ ...outstanding, refresh }}
        layout="rows"
        header={
          <View style={styles.header}>
            <CompletionCard cycle={cycle} />
            {isOverdue && outstanding.items.length > 0 && (
              <Notice
                tone="warning"
                icon="schedule"
                message="The due date has passed. Reviews stay editable until you close the cycle."
                action={closeAction}
              />
            )}
            {isOpen && outstanding.items.length > 0 && <RemindOutstandingButton cycleId={cycle.id} />}
            <ExportButton cycle={cycle} kind="progress" />
            {outstanding.items.length > 0 && (
              <SectionHeader title={isOpen ? 'Outstanding' : 'Not submitted'} />
            )}
          </View>
        }
        renderItem={({ item: assignment, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === outstanding.items.length - 1}>
            <ReviewerRow
              assignment={assignment}
              cycle={cycle}
              namesSubject
              onPress={() => router.navigate(`/cycles/${cycle.id}/people/${assignment.subjectId}`)}
            />
          </ListGroupItem>
        )}
        empty={
          <EmptyState
            icon="task-alt"
            tone="success"
            title="Nothing outstanding"
            message={isOpen ? 'Close the cycle to release the results.' : 'Every review was submitted.'}
            action={isOpen ? closeAction : undefined}
          />
        }
      />
      <CloseCycleSheet visible={isClosing} cycle={cycle} onClose={() => setIsClosing(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
