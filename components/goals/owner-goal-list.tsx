import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { EmptyState } from '@/components/ui/empty-state';
import { spacing } from '@/constants/theme';
import { sortByDueDate } from '@/domain/goals/goal-attention';
import { useGoalScope } from '@/hooks/goals/use-goal-scope';
import { useCanWriteGoals, useGoals, type GoalState } from '@/hooks/goals/use-goals';
import { getNewGoalHref } from '@/lib/goals/goal-routes';

import { GoalCard } from './goal-card';

const STATE_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'ended', label: 'Ended' },
] as const;

const EMPTY_MESSAGES = {
  owner: 'Say what you’re working towards. Keeping it current takes two taps.',
  manager: 'A 1:1 is a good place to agree on one.',
  public: 'Goals that are visible to everyone appear here.',
};

function NoOpenGoals({ ownerId }: { ownerId: string | null }): ReactElement {
  const { access } = useGoalScope(ownerId);
  const canWrite = useCanWriteGoals(ownerId);

  return (
    <EmptyState
      icon="flag"
      title="No open goals"
      message={
        ownerId === null
          ? 'Admins set company goals, and anyone’s goal can support them.'
          : EMPTY_MESSAGES[access]
      }
      action={
        canWrite
          ? { label: 'Set a goal', onPress: () => router.navigate(getNewGoalHref(ownerId)) }
          : undefined
      }
    />
  );
}

/** One member's goals, or the company's for a null `ownerId`. */
export function OwnerGoalList({ ownerId }: { ownerId: string | null }): ReactElement {
  const [state, setState] = useState<GoalState>('open');
  const result = useGoals(ownerId, state);
  // Sorting by status would move another goal under the pointer after a check-in.
  const isCheckInList = useCanWriteGoals(ownerId) && state === 'open';

  return (
    <LiveList
      result={isCheckInList ? { ...result, items: sortByDueDate(result.items) } : result}
      renderItem={({ item }) => <GoalCard goal={item} />}
      header={
        <View style={styles.header}>
          <ChipTabs options={STATE_OPTIONS} value={state} onChange={setState} />
        </View>
      }
      empty={
        state === 'open' ? (
          <NoOpenGoals ownerId={ownerId} />
        ) : (
          <EmptyState
            icon="sports-score"
            tone="neutral"
            title="Nothing ended yet"
            message="Ended goals stay here, with their reflections."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
