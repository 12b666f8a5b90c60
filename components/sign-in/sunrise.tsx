import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Line, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

const SUN_COLOR = '#FFF3DC';
const GLOW_COLOR = '#FFB45E';
const SUN_RADIUS = 52;
const GLOW_RADIUS = 400;
const RING_RADII = [124, 190, 256, 322];
const RAY_ANGLES = [-66, -33, 0, 33, 66];

interface SunriseProps {
  width: number;
  height: number;
  /** The distance of the sun's centre from the bottom edge. */
  horizonOffset: number;
}

/** The logo's sun, rising at the bottom of a glowing sky. */
export function Sunrise({ width, height, horizonOffset }: SunriseProps): ReactElement {
  const { isDark, colors, tones } = useTheme();
  const centre = { cx: width / 2, cy: height - horizonOffset };

  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient
          id="sky"
          {...centre}
          r={Math.min(GLOW_RADIUS, height * 1.1)}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0.08} stopColor={GLOW_COLOR} />
          <Stop offset={isDark ? 0.38 : 0.55} stopColor={colors.brand} />
          <Stop offset={1} stopColor={isDark ? tones.brand.background : colors.buttonFill} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#sky)" />
      {RING_RADII.map((radius) => (
        <Circle key={radius} {...centre} r={radius} fill="none" stroke={SUN_COLOR} strokeOpacity={0.2} />
      ))}
      <Circle {...centre} r={SUN_RADIUS} fill={SUN_COLOR} />
      {RAY_ANGLES.map((angle) => (
        <Line
          key={angle}
          x1={centre.cx}
          x2={centre.cx}
          y1={centre.cy - SUN_RADIUS - 18}
          y2={centre.cy - SUN_RADIUS - 38}
          stroke={SUN_COLOR}
          strokeWidth={8}
          strokeLinecap="round"
          transform={`rotate(${angle} ${centre.cx} ${centre.cy})`}
        />
      ))}
    </Svg>
  );
}
