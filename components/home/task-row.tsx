import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { Chevron } from '@/components/ui/chevron';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing, type Tone } from '@/constants/theme';
import { isTaskOverdue, type TaskKind } from '@/domain/home/task-urgency';
import { useToday } from '@/hooks/dates/use-now';
import { useOptionalMember } from '@/hooks/directory/use-directory';
import type { HomeTask } from '@/hooks/home/home-task';

const LEADING_SIZE = 38;
const COMPACT_LINE_COUNT = 2;
// From this font scale, COMPACT_LINE_COUNT lines hold too few words.
const LARGE_FONT_SCALE = 1.3;

const TASK_ICONS: Record<TaskKind, { icon: IconName; tone: Tone }> = {
  unsent: { icon: 'error-outline', tone: 'error' },
  review: { icon: 'assignment', tone: 'brand' },
  meeting: { icon: 'event', tone: 'info' },
  action_item: { icon: 'check-circle-outline', tone: 'success' },
  goal: { icon: 'flag', tone: 'success' },
  survey: { icon: 'poll', tone: 'info' },
  deletion_request: { icon: 'person-remove', tone: 'warning' },
  manager_change: { icon: 'account-tree', tone: 'warning' },
  feedback_request: { icon: 'contact-support', tone: 'info' },
  overflow: { icon: 'more-horiz', tone: 'info' },
  setup: { icon: 'rocket-launch', tone: 'brand' },
};

interface TaskRowProps {
  task: HomeTask;
  /** Limits the row's height, so that the feed starts on the first screen. */
  isCompact: boolean;
}

export function TaskRow({ task, isCompact }: TaskRowProps): ReactElement {
  const member = useOptionalMember(task.memberId);
  const isOverdue = isTaskOverdue(task, useToday());
  const { fontScale } = useWindowDimensions();
  const lineCount = isCompact && fontScale < LARGE_FONT_SCALE ? COMPACT_LINE_COUNT : undefined;

  return (
    <Touchable onPress={() => router.navigate(task.href)} style={styles.row}>
      <View style={styles.leading}>
        {member ? (
          <MemberAvatar member={member} size={LEADING_SIZE} />
        ) : (
          <IconTile {...TASK_ICONS[task.kind]} size={LEADING_SIZE} />
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="label" numberOfLines={lineCount} style={styles.title}>
            {task.title}
          </Text>
          {isOverdue && (
            <Text variant="captionStrong" tone="error" maxFontSizeMultiplier={1.3}>
              Overdue
            </Text>
          )}
        </View>
        <Text variant="caption" tone="secondary" numberOfLines={lineCount}>
          {task.subtitle}
        </Text>
      </View>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  leading: { alignSelf: 'flex-start' },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  title: { flexShrink: 1 },
});
