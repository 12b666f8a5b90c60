import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** Whether the window is so narrow that a two-word title wraps beside a header's actions. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}
