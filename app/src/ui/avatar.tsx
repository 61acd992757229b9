import { View } from 'react-native';
import { Text } from './text';
import { RADIUS, useTheme } from './theme/theme';

const AVATAR_SIZE = 44;

/** A person's initial. Decorative: their name is beside it. */
export function Avatar({ name }: { name: string }) {
  const { colors, isLargeText } = useTheme();
  const [initial = ''] = name;
  if (isLargeText) return null;
  return (
    <View
      aria-hidden
      style={{
        width: AVATAR_SIZE,
        height: AVATAR_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.tint,
      }}
    >
      <Text variant="heading" color="primary" maxScale={1}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
