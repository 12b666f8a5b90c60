import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatInteger } from '@/domain/text/format-count';
import { useTheme } from '@/hooks/use-theme';
import type { ImportProgress } from '@/lib/roster/import-roster';

const PHASE_HEADINGS = {
  preview: { icon: 'fact-check', title: 'Checking your list' },
  members: { icon: 'group-add', title: 'Importing your team' },
  leavers: { icon: 'person-off', title: 'Deactivating leavers' },
} as const;

export function ProgressStep({ progress }: { progress: ImportProgress }): ReactElement {
  const { colors } = useTheme();
  const { phase, completedCount, totalCount } = progress;
  const { icon, title } = PHASE_HEADINGS[phase];

  return (
    <Screen showBack={false} contentStyle={styles.content}>
      <EmptyState
        icon={icon}
        title={title}
        message="Keep Peerlight open until this finishes."
        style={styles.heading}
      />
      <ProgressBar label={title} progress={completedCount / totalCount} />
      <Text variant="label" tone="secondary" align="center" aria-live="polite">
        {`${formatInteger(completedCount)} of ${formatInteger(totalCount)}`}
      </Text>
      <ActivityIndicator aria-hidden color={colors.brand} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: spacing.xxxl },
  heading: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
