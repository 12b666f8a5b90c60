import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';
import { DISPLAY_STATUS_LABELS, type DisplayStatus } from '@/domain/reviews/assignment-status';

const STATUS_STYLES: Record<DisplayStatus, { tone: Tone; icon?: IconName }> = {
  not_started: { tone: 'neutral' },
  draft: { tone: 'info', icon: 'edit' },
  submitted: { tone: 'success', icon: 'check' },
  overdue: { tone: 'error', icon: 'schedule' },
  locked: { tone: 'neutral', icon: 'lock' },
};

export function StatusBadge({ status }: { status: DisplayStatus }): ReactElement {
  return <Badge label={DISPLAY_STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}

/** The second line of a row. Under the name, the badge leaves a long name the row's full width. */
export function StatusLine({ status, caption }: { status: DisplayStatus; caption?: string }): ReactElement {
  return (
    <View style={styles.line}>
      <StatusBadge status={status} />
      {!!caption && (
        <Text variant="caption" tone="secondary" style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    paddingTop: 2,
  },
  caption: { flexShrink: 1 },
});
