import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { needsAttention } from '@/domain/goals/goal-attention';
import { formatCount } from '@/domain/text/format-count';
import { useClock } from '@/hooks/goals/use-goals';
import { useTeamGoals } from '@/hooks/goals/use-team-goals';

import { GoalCard } from './goal-card';

export function TeamGoalList({ reports }: { reports: readonly DirectoryMember[] }): ReactElement {
  const result = useTeamGoals(reports);
  const clock = useClock();
  const attentionCount = result.items.filter((goal) => needsAttention(goal, clock)).length;
  const isComplete = result.status === 'ready' && !result.hasMore;
  const summary =
    attentionCount === 0
      ? 'Nothing needs attention'
      : `${formatCount(attentionCount, 'goal needs', 'goals need')} attention`;

  return (
    <LiveList
      result={result}
      renderItem={({ item }) => <GoalCard goal={item} showsOwner />}
      header={
        result.items.length === 0 ? undefined : (
          <SectionHeader
            compact
            title={isComplete ? summary : 'Your team’s goals'}
            subtitle="Off track, at risk, stale and overdue goals come first."
            style={styles.header}
          />
        )
      }
      empty={
        <EmptyState
          icon="flag"
          title="No open goals in your team"
          message="Your reports set their own. A 1:1 is a good place to agree on one."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
