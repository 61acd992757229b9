import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import type { ColorName } from './theme/palettes';
import { RADIUS, useTheme } from './theme/theme';

const AVATAR_SIZE = 44;

function AvatarCircle({ fill, children }: { fill: ColorName; children: ReactNode }) {
  const { colors, isLargeText } = useTheme();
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
        backgroundColor: colors[fill],
      }}
    >
      {children}
    </View>
  );
}

/** A person's initial. Decorative: their name is beside it. */
export function Avatar({ name }: { name: string }) {
  const [initial = ''] = name;
  return (
    <AvatarCircle fill="tint">
      <Text variant="heading" color="primary" maxScale={1}>
        {initial.toUpperCase()}
      </Text>
    </AvatarCircle>
  );
}

/** For the row that adds someone to a list of people. */
export function IconAvatar({ glyph }: { glyph: IconGlyph }) {
  return (
    <AvatarCircle fill="background">
      <Icon glyph={glyph} color="primary" />
    </AvatarCircle>
  );
}
