import type { BreathState } from '@steady/domain/calm/breathing';
import { SECOND_MS } from '@steady/domain/time/clock';
import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { useFigureSize } from './activity-parts';

const SCALE_RANGE = { inputRange: [0, 1], outputRange: [0.42, 0.96] };

interface BreathingCircleProps {
  breath: BreathState;
  isPaused: boolean;
}

export function BreathingCircle({ breath, isPaused }: BreathingCircleProps) {
  const { colors, reduceMotion } = useTheme();
  const size = useFigureSize();
  const [fullness] = useState(() => new Animated.Value(breath.fullness));
  const [scale] = useState(() => fullness.interpolate(SCALE_RANGE));
  const remainingSeconds = Math.ceil(breath.remainingMs / SECOND_MS);

  const moveCircle = useEffectEvent(() => {
    if (isPaused || reduceMotion) return fullness.setValue(breath.fullness);
    Animated.timing(fullness, {
      toValue: breath.phase === 'exhale' ? 0 : 1,
      duration: breath.remainingMs,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  });
  // Once a second: that is the step under reduced motion, and it corrects drift after a screen lock.
  useEffect(() => moveCircle(), [breath.phase, remainingSeconds, isPaused, reduceMotion]);

  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        borderWidth: 2,
        borderColor: colors.calm,
        backgroundColor: colors.calmTint,
      }}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { borderRadius: RADIUS.pill, backgroundColor: colors.calm, transform: [{ scale }] },
        ]}
      />
      <Text variant="title" color="onAccent" style={{ fontSize: size / 5, lineHeight: size / 4 }}>
        {remainingSeconds}
      </Text>
    </View>
  );
}
