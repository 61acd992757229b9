import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';

const SMALL_SCALE = 0.55;
const GROW_DURATION_MS = 1500;

/** Plays once when it is mounted: a smooth change, or with reduced motion a single step. */
export function MotionPreview() {
  const { t } = useTranslation();
  const { colors, reduceMotion } = useTheme();
  const [scale] = useState(() => new Animated.Value(SMALL_SCALE));

  useEffect(() => {
    scale.setValue(SMALL_SCALE);
    const animation = Animated.timing(scale, {
      toValue: 1,
      duration: reduceMotion ? 0 : GROW_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [scale, reduceMotion]);

  return (
    <Row gap={12} style={{ paddingBottom: 12 }}>
      <Animated.View
        style={{
          width: 48,
          height: 48,
          borderRadius: 24,
          backgroundColor: colors.calm,
          transform: [{ scale }],
        }}
      />
      <Text role="status" variant="secondary">
        {t(reduceMotion ? 'settings.motionOffPreview' : 'settings.motionOnPreview')}
      </Text>
    </Row>
  );
}
