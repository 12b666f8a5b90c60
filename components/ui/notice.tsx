import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ButtonAction } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePendingPress } from '@/components/ui/use-pending-press';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type NoticeProps = {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonAction;
  /** One small line with no background, such as who can read something. */
  inline?: boolean;
  style?: StyleProp<ViewStyle>;
};

function NoticeAction({ label, onPress, tone }: ButtonAction & { tone: Tone }): ReactElement {
  const { isPending, handlePress } = usePendingPress(onPress);

  return (
    <Touchable aria-label={label} disabled={isPending} onPress={handlePress} style={styles.action}>
      <Text variant="label" tone={tone} style={styles.actionLabel}>
        {label}
      </Text>
      <Icon inline name="chevron-right" size={18} tone={tone} />
    </Touchable>
  );
}

export function Notice({
  message,
  title,
  icon = 'info-outline',
  tone = 'neutral',
  action,
  inline = false,
  style,
}: NoticeProps): ReactElement {
  const { tones } = useTheme();
  const textTone = inline && tone === 'neutral' ? 'secondary' : tone;

  return (
    <View
      style={[styles.notice, !inline && [styles.filled, { backgroundColor: tones[tone].background }], style]}
    >
      <View style={styles.icon}>
        <Icon inline name={icon} size={inline ? 16 : 20} tone={textTone} />
      </View>
      <View style={styles.text}>
        {!!title && (
          <Text variant="label" tone={textTone}>
            {title}
          </Text>
        )}
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          maxFontSizeMultiplier={inline ? MAX_CONTROL_FONT_SCALE : undefined}
          variant={inline ? 'caption' : 'subhead'}
          tone={textTone}
        >
          {message}
        </Text>
        {action && <NoticeAction {...action} tone={tone} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 6 },
  filled: { gap: 10, paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radii.button },
  icon: { paddingTop: 1 },
  text: { flex: 1, gap: 2 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginBottom: -10,
    paddingVertical: 10,
  },
  actionLabel: { flexShrink: 1 },
});
