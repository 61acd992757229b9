import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from './svg';
import { useTheme } from './theme/theme';

const TRACK_COLORS = { primary: 'tint', calm: 'calmTint' } as const;
const STROKE_RATIO = 0.085;
/** Keeps the edge from being clipped where the ring lies between two pixels. */
const EDGE_INSET = 1;

interface ProgressRingProps {
  /** The filled part of the ring, 0 to 1, clockwise from the top. */
  fraction: number;
  size: number;
  color?: keyof typeof TRACK_COLORS;
  /** Shown at the centre. */
  children?: ReactNode;
}

/** Decorative: text on the same screen must state the value. */
export function ProgressRing({ fraction, size, color = 'primary', children }: ProgressRingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const strokeWidth = size * STROKE_RATIO;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2 - EDGE_INSET, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      style={{
        width: size,
        height: size,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${size} ${size}`}>
          <Circle {...circle} fill={colors.surface} stroke={colors[TRACK_COLORS[color]]} />
          {fraction > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(fraction, 1), circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
