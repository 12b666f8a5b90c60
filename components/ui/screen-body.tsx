import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFocusedInputScroll } from '@/components/ui/use-focused-input-scroll';
import { GUTTER, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The `contentContainerStyle` that gives a FlashList the padding of a scrolling screen. */
export const listContentStyle = {
  paddingHorizontal: GUTTER,
  paddingTop: spacing.sm,
  paddingBottom: spacing.xxl,
} as const;

export type ScreenBodyProps = {
  children?: ReactNode;
  /** Pass `false` for a FlashList: the body then fills the screen and has no padding. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Enables pull to refresh on a scrollable body. */
  onRefresh?: () => void;
  refreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

export function ScreenBody({
  children,
  scrollable = true,
  scrollRef,
  onRefresh,
  refreshing = false,
  contentStyle,
}: ScreenBodyProps): ReactElement {
  const { colors } = useTheme();
  const { scrollViewRef, handleScroll } = useFocusedInputScroll();
  useImperativeHandle<ScrollView | null, ScrollView | null>(scrollRef, () => scrollViewRef.current);

  if (!scrollable) return <View style={[styles.body, contentStyle]}>{children}</View>;

  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            tintColor={colors.brand}
            colors={[colors.brand]}
          />
        )
      }
      style={styles.body}
      contentContainerStyle={[listContentStyle, styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg },
});
