import type { PictureRef } from '@steady/domain/fields';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { Picture } from '../pictures/picture';

interface StepPictureProps {
  picture: PictureRef | null;
  /** A step with no picture shows its number. Null for a one-off task, which has none. */
  stepIndex: number | null;
  size?: number;
}

export function StepPicture({ picture, stepIndex, size = 40 }: StepPictureProps) {
  const { colors } = useTheme();
  if (picture || stepIndex === null) return <Picture picture={picture ?? 'memo'} size={size} />;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.ground,
      }}
    >
      <Text variant="strong" color="primary" style={{ fontSize: size / 2, lineHeight: size * 0.7 }}>
        {stepIndex + 1}
      </Text>
    </View>
  );
}
