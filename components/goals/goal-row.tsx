import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { getDisplayName } from '@/domain/directory/directory-member';
import type { Goal } from '@/domain/goals/goal';
import { calculateGoalProgress } from '@/domain/goals/progress';
import { useOptionalMember } from '@/hooks/directory/use-directory';
import { useQueuedItem } from '@/hooks/outbox/use-outbox-items';
import { getGoalHref } from '@/lib/goals/goal-routes';

import { GoalBadges } from './goal-badges';
import { GoalProgress } from './goal-progress';

interface GoalRowProps {
  goal: Goal;
  showsOwner?: boolean;
  /** A compact ghost button under the row. */
  action?: ReactNode;
}

/** Opens the goal's page. Its parent draws the card. */
export function GoalRow({ goal, showsOwner, action }: GoalRowProps): ReactElement {
  const owner = useOptionalMember(showsOwner ? goal.ownerId : null);
  const queuedCreation = useQueuedItem(goal.id);
  const progress = calculateGoalProgress(goal.keyResults);

  return (
    <View>
      <Touchable onPress={() => router.navigate(getGoalHref(goal))} style={styles.row}>
        {owner && (
          <View style={styles.owner}>
            <MemberAvatar member={owner} size={28} />
            <Text variant="captionStrong" tone="secondary" numberOfLines={1} style={styles.name}>
              {getDisplayName(owner)}
            </Text>
          </View>
        )}
        <Text variant="bodyStrong" userContent>
          {goal.title}
        </Text>
        {progress !== null && <GoalProgress label="Progress" percentage={progress} />}
        <GoalBadges goal={goal} />
        {queuedCreation && (
          <Badge
            label={queuedCreation.refusal ? 'Not sent' : 'Not sent yet'}
            icon="schedule"
            tone={queuedCreation.refusal ? 'error' : 'warning'}
          />
        )}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
  owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { alignItems: 'flex-start', marginTop: -spacing.md, marginBottom: spacing.xs },
  name: { flexShrink: 1 },
});
