import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useOrganisation } from '@/context/identity-context';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { formatDateWithYear } from '@/domain/dates/format-date';
import type { Goal } from '@/domain/goals/goal';
import {
  countInactiveDays,
  describeTimeLeft,
  isGoalOverdue,
  isGoalStale,
} from '@/domain/goals/goal-attention';
import { useClock } from '@/hooks/goals/use-goals';

import { getGoalAppearance } from './goal-appearance';

/** The goal's status, whether it is stale or private, and its time left. */
export function GoalBadges({ goal }: { goal: Goal }): ReactElement {
  const { now, today } = useClock();
  const { timeZone } = useOrganisation();
  const isStale = isGoalStale(goal, now);
  const isOverdue = isGoalOverdue(goal, today);

  return (
    <View style={styles.row}>
      {(goal.checkInStatus !== 'on_track' || !isStale) && (
        <Badge {...getGoalAppearance(goal)} style={styles.badge} />
      )}
      {isStale && (
        <Badge
          label={`No check-in for ${countInactiveDays(goal, now)} days`}
          icon="schedule"
          tone="warning"
          style={styles.badge}
        />
      )}
      <Text variant={isOverdue ? 'captionStrong' : 'caption'} tone={isOverdue ? 'error' : 'secondary'}>
        {goal.endedAt === null
          ? describeTimeLeft(goal.dueDate, today)
          : formatDateWithYear(getCalendarDate(goal.endedAt, timeZone))}
      </Text>
      {goal.visibility !== 'everyone' && (
        <View role="img" aria-label="Private">
          <Icon inline name="lock" size={14} tone="secondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  badge: { alignSelf: 'center' },
});
