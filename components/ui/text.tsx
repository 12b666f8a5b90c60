import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { insertNoBreakSpaces } from '@/components/ui/line-breaks';
import { isRightToLeft } from '@/components/ui/text-direction';
import { typography, type TextVariant, type Theme, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type TextTone = 'primary' | 'secondary' | Tone;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Shows a paragraph that a user wrote unchanged, aligned to the direction of its own script. */
  userContent?: boolean;
};

// Titles are already large; unlimited scaling would break single words across lines.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { largeTitle: 1.2, title: 1.6 };

export function getToneColor(theme: Theme, tone: TextTone): string {
  if (tone === 'primary') return theme.colors.text;
  if (tone === 'secondary') return theme.colors.textSecondary;
  return theme.tones[tone].foreground;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  color,
  align,
  userContent = false,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const hasRightToLeftContent = userContent && typeof children === 'string' && isRightToLeft(children);

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        typography[variant],
        { color: color ?? getToneColor(theme, tone) },
        hasRightToLeftContent ? styles.rightToLeft : styles.leftToRight,
        align && { textAlign: align },
        style,
      ]}
    >
      {typeof children === 'string' && !userContent ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  leftToRight: { textAlign: 'left' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
