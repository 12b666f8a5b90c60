import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The scrolling body of a full-height sheet, in the screen's background colour so that cards stand out. */
export function SheetCanvas({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.canvas, { backgroundColor: colors.background }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, marginHorizontal: -GUTTER },
  content: { gap: spacing.md, padding: GUTTER },
});
