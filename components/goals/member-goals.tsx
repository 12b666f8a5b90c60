import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import type { Goal } from '@/domain/goals/goal';
import { useGoalScope } from '@/hooks/goals/use-goal-scope';
import { useGoals } from '@/hooks/goals/use-goals';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { getGoalListHref } from '@/lib/goals/goal-routes';

import { GoalRow } from './goal-row';

const DEFAULT_GOAL_COUNT = 3;

interface MemberGoalsProps {
  memberId: string;
  title?: string;
  maxCount?: number;
  /** A control under each goal. */
  renderAction?: (goal: Goal) => ReactElement | undefined;
}

/** A section with a member's most urgent open goals. Renders nothing if the viewer can read none. */
export function MemberGoals({
  memberId,
  title = 'Goals',
  maxCount = DEFAULT_GOAL_COUNT,
  renderAction,
}: MemberGoalsProps): ReactElement | null {
  const { status, items, refresh } = useGoals(memberId, 'open');
  const { access } = useGoalScope(memberId);
  const isOnline = useIsOnline();
  if (access === 'public' && items.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        compact
        title={title}
        action={{ label: 'All goals', onPress: () => router.navigate(getGoalListHref(memberId)) }}
      />
      {items.length === 0 && status === 'loading' && isOnline ? (
        <ListSkeleton count={1} />
      ) : (
        <ListGroup>
          {items.slice(0, maxCount).map((goal) => (
            <GoalRow key={goal.id} goal={goal} action={renderAction?.(goal)} />
          ))}
          {items.length === 0 && status === 'ready' && (
            <ListRow
              icon="flag"
              iconTone="neutral"
              title="No open goals"
              subtitle={
                access === 'owner' ? 'Set one under All goals.' : 'A 1:1 is a good place to agree on one.'
              }
            />
          )}
          {items.length === 0 && status !== 'ready' && (
            <ListRow
              icon={isOnline ? 'refresh' : 'cloud-off'}
              iconTone="warning"
              title="We couldn’t load these goals"
              subtitle={isOnline ? 'Tap to try again.' : 'They’ll load as soon as you’re back online.'}
              chevron={false}
              onPress={isOnline ? refresh : undefined}
            />
          )}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
