import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddToAgendaLauncher } from '@/components/one-on-ones/add-to-agenda-buttons';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { formatAgendaText, type Goal } from '@/domain/goals/goal';
import { findCurrentPair, type Pair } from '@/domain/one-on-ones/pair';
import { useMember } from '@/hooks/directory/use-directory';
import { useAddGoalToAgenda } from '@/hooks/goals/use-add-goal-to-agenda';

function AgendaControl({ goal, pair }: { goal: Goal; pair: Pair }): ReactElement {
  const { isAdded, addToNextMeeting } = useAddGoalToAgenda(goal, pair);
  const label = addToNextMeeting ? 'Add to next 1:1' : 'Add to a new 1:1';

  if (isAdded) {
    return (
      <View style={styles.added}>
        <Icon name="playlist-add-check" size={18} tone="success" />
        <Text variant="label" tone="success" style={styles.addedLabel}>
          Added to next 1:1
        </Text>
      </View>
    );
  }
  return (
    <AddToAgendaLauncher
      pair={pair}
      source={{ id: `goal/${goal.id}`, text: formatAgendaText(goal) }}
      renderControl={(openSheet) => (
        <Button
          label={label}
          accessibilityLabel={`${label}: ${goal.title}`}
          icon="playlist-add"
          variant="ghost"
          compact
          onPress={addToNextMeeting ?? openSheet}
        />
      )}
    />
  );
}

/** For the manager of the goal's owner. A sheet opens only to ask for a date, when no 1:1 is scheduled. */
export function AddGoalToAgendaButton({ goal }: { goal: Goal }): ReactElement | null {
  const pair = findCurrentPair(useMember(useSession().memberId), useMember(goal.ownerId ?? ''));
  // FlashList recycles cards; the key resets the state that belongs to one goal.
  return pair ? <AgendaControl key={goal.id} goal={goal} pair={pair} /> : null;
}

const styles = StyleSheet.create({
  added: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
  },
  addedLabel: { flexShrink: 1 },
});
