import { useEffect } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHEET_TRANSITION_MS } from '@/components/ui/use-sheet-presence';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const TIMING_OPTIONS = { duration: SHEET_TRANSITION_MS, easing: Easing.out(Easing.cubic) };

type SheetTransition = {
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  handlePanelLayout: (event: LayoutChangeEvent) => void;
};

/** Slides the panel in and out with `visible`, and calls `onClose` when it is dragged down. */
export function useSheetTransition(visible: boolean, onClose: () => void): SheetTransition {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(visible ? 1 : 0, TIMING_OPTIONS));
  }, [visible, progress]);

  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0, TIMING_OPTIONS));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
    });

  function handlePanelLayout(event: LayoutChangeEvent): void {
    panelHeight.set(event.nativeEvent.layout.height);
  }

  return { backdropStyle, panelStyle, dragGesture, handlePanelLayout };
}
