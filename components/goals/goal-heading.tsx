import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Goal } from '@/domain/goals/goal';

import { GoalBadges } from './goal-badges';

export function GoalHeading({ goal }: { goal: Goal }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" userContent maxFontSizeMultiplier={1.5}>
        {goal.title}
      </Text>
      <GoalBadges goal={goal} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
