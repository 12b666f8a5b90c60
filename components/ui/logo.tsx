import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

/** A person whose head is a rising sun. assets/logo.svg has the same geometry. */
export function Logo({ size = 64 }: { size?: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg role="img" aria-label="Peerlight" width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.brand} />
      <Circle cx={50} cy={46} r={11.5} fill={colors.onBrand} />
      <Path d="M29 77c0-9 9-14.5 21-14.5S71 68 71 77a3 3 0 0 1-3 3H32a3 3 0 0 1-3-3z" fill={colors.onBrand} />
      <Path
        d="M50 27v-7M36.6 32.6l-5-5M63.4 32.6l5-5M31 46h-7M69 46h7"
        stroke={colors.onBrand}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
