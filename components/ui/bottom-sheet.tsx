import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { KeyboardSafeView } from '@/components/ui/keyboard-safe-view';
import { Text } from '@/components/ui/text';
import { ToastViewport } from '@/components/ui/toast-provider';
import { Touchable } from '@/components/ui/touchable';
import { useCloseOnBlur } from '@/components/ui/use-close-on-blur';
import { useReportInterruption } from '@/components/ui/use-report-interruption';
import { useSheetPresence } from '@/components/ui/use-sheet-presence';
import { useSheetTransition } from '@/components/ui/use-sheet-transition';
import { GUTTER, radii, spacing } from '@/constants/theme';
import { IsOnSheetContext } from '@/context/sheet-context';
import { useTheme } from '@/hooks/use-theme';

export type SheetProps = {
  visible: boolean;
  title: string;
  /** Called on a close request: set `visible` to false. */
  onClose: () => void;
  /** Called after the sheet unmounts. Open another sheet, a system picker or a route from here. */
  onClosed?: () => void;
};

type BottomSheetProps = SheetProps & {
  children?: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** Pass `false` when the content scrolls itself. */
  scrollable?: boolean;
  /** Takes all the available height. A FlashList needs this and `scrollable={false}`. */
  fullHeight?: boolean;
};

function SheetPanel({
  visible,
  title,
  onClose,
  children,
  footer,
  scrollable = true,
  fullHeight = false,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useCloseOnBlur(visible, onClose);
  const { backdropStyle, panelStyle, dragGesture, handlePanelLayout } = useSheetTransition(visible, onClose);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The line shows that the content continues under the footer.
  const isOverflowing = scrollable ? contentHeight > viewportHeight + 1 : fullHeight;
  const footerStyle = { borderTopColor: isOverflowing ? colors.separator : 'transparent' };
  const surfaceStyle = { backgroundColor: colors.card, paddingBottom: insets.bottom + spacing.md };

  return (
    <View aria-hidden={!visible} style={[styles.fill, !visible && styles.closing]}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}>
        <Touchable aria-hidden onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardSafeView style={[styles.container, { paddingTop: insets.top }]}>
        <View style={styles.toastArea}>{visible && <ToastViewport />}</View>
        <Animated.View
          onAccessibilityEscape={onClose}
          onLayout={handlePanelLayout}
          style={[styles.panel, fullHeight && styles.fill, surfaceStyle, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.grabber, { backgroundColor: colors.fieldBorder }]} />
              <View style={styles.header}>
                <Text role="heading" variant="title" numberOfLines={3} style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" tone="secondary" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <IsOnSheetContext value={scrollable}>
            {scrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_, height) => setContentHeight(height)}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, fullHeight && styles.fill, !!footer && styles.aboveFooter]}>
                {children}
              </View>
            )}
          </IsOnSheetContext>
          {!!footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
        </Animated.View>
      </KeyboardSafeView>
    </View>
  );
}

export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const isMounted = useSheetPresence(props.visible, props.onClosed);
  useReportInterruption(props.visible);
  if (!isMounted) return null;

  // A Modal is a separate native window, so it needs its own gesture root and toast viewport.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <SheetPanel {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  container: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  // In the layout, so that a tall panel shrinks and its header stays clear of the toast.
  toastArea: { minHeight: spacing.xxl, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  grabber: { width: 36, height: 5, alignSelf: 'center', marginTop: spacing.sm, borderRadius: radii.pill },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  content: { gap: spacing.lg, paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  aboveFooter: { paddingBottom: 0 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
