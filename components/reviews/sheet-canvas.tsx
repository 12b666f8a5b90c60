import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface SheetCanvasProps {
  children: ReactNode;
  /** Pass `false` for a FlashList. */
  scrollable?: boolean;
}

/** The scrolling body of a full-height sheet, in the screen's background colour so that cards stand out. */
export function SheetCanvas({ children, scrollable = true }: SheetCanvasProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The canvas extends over the sheet's bottom padding, to the edge of the screen.
  const edgeStyle = {
    marginBottom: -(insets.bottom + spacing.md + spacing.sm),
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[styles.canvas, edgeStyle, { backgroundColor: colors.background }]}>
      {scrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, marginHorizontal: -GUTTER },
  content: { gap: spacing.md, padding: GUTTER },
});
