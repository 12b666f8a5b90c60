import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { goalStatusSchema, type Goal } from '@/domain/goals/goal';
import { useQuickCheckIn } from '@/hooks/goals/use-quick-check-in';
import { useTheme } from '@/hooks/use-theme';
import { getGoalFormHref } from '@/lib/goals/goal-routes';

import { STATUS_APPEARANCES } from './goal-appearance';

/** Checks in with one tap, under a goal in its owner's list. */
export function QuickCheckIn({ goal }: { goal: Goal }): ReactElement {
  const { colors, tones } = useTheme();
  const { todayStatus, checkIn } = useQuickCheckIn(goal);

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text
          variant="captionStrong"
          tone="secondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.caption}
        >
          {todayStatus ? 'Checked in today' : 'Tap to check in'}
        </Text>
        <Button
          label="Add details"
          accessibilityLabel={`Check in with details: ${goal.title}`}
          variant="ghost"
          compact
          onPress={() => router.navigate(getGoalFormHref(goal, 'check-in'))}
          style={styles.details}
        />
      </View>
      <View style={styles.statuses}>
        {goalStatusSchema.options.map((status) => {
          const { label, tone } = STATUS_APPEARANCES[status];
          const isSelected = status === todayStatus;
          return (
            <Touchable
              key={status}
              aria-label={`${label}: check in on ${goal.title}`}
              aria-selected={isSelected}
              onPress={() => {
                playSelectionHaptic();
                checkIn(status);
              }}
              style={[
                styles.status,
                isSelected
                  ? { backgroundColor: tones[tone].background, borderColor: tones[tone].foreground }
                  : { backgroundColor: colors.control, borderColor: colors.control },
              ]}
            >
              <Text
                variant="label"
                tone={isSelected ? tone : 'primary'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  caption: { paddingVertical: spacing.sm },
  details: { paddingHorizontal: 0 },
  statuses: { flexDirection: 'row', gap: spacing.sm },
  status: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
});
