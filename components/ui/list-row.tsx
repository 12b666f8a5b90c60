import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chevron } from '@/components/ui/chevron';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { insertAddressBreaks } from '@/components/ui/line-breaks';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { spacing, type Tone } from '@/constants/theme';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Shorthand for an IconTile as `leading`. */
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Extra content under the subtitle, such as badges or a progress bar. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to `true` for a pressable row that is neither destructive nor disabled. */
  chevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** Without it, screen readers read all the text in the row. */
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = 'brand',
  leading,
  trailing,
  children,
  onPress,
  chevron,
  destructive = false,
  disabled = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const isStacked = useIsLargeText();
  const hasChevron = chevron ?? (onPress !== undefined && !destructive && !disabled);
  const enabledIconTone = destructive ? 'error' : iconTone;
  const enabledTitleTone = destructive ? 'error' : 'primary';
  // A disabled row loses its colour and not its contrast, because its subtitle gives the reason.
  const content = (
    <>
      {!!(icon || leading) && (
        <View style={styles.leading}>
          {icon ? <IconTile icon={icon} tone={disabled ? 'neutral' : enabledIconTone} /> : leading}
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong" tone={disabled ? 'secondary' : enabledTitleTone}>
          {insertAddressBreaks(title)}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary">
            {insertAddressBreaks(subtitle)}
          </Text>
        )}
        {children}
        {!!trailing && isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!!trailing && !isStacked && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && <Chevron />}
    </>
  );

  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={accessibilityLabel} disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // Stays beside the title however many lines follow it.
  leading: { minHeight: 32, alignSelf: 'flex-start', justifyContent: 'center' },
  text: { flex: 1, gap: 2 },
  trailing: { maxWidth: '45%' },
  stackedTrailing: { alignItems: 'flex-start', paddingTop: spacing.xs },
});
