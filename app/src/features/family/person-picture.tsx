import { View } from 'react-native';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { Picture } from '../pictures/picture';
import type { Person } from './use-person';

/** The person's picture, or their initial. Decorative: their name is beside it. */
export function PersonPicture({ person, size }: { person: Person; size: number }) {
  const { colors } = useTheme();
  const [initial = ''] = person.name;
  if (person.picture) return <Picture picture={person.picture} size={size} />;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.primary,
      }}
    >
      <Text
        variant="strong"
        color="onAccent"
        style={{ fontSize: size / 2, lineHeight: size * 0.7 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
