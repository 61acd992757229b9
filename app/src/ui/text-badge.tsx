import { View } from 'react-native';
import { Text } from './text';
import { RADIUS, useTheme } from './theme/theme';

const VARIANTS = {
  solid: { fill: 'primary', foreground: 'onAccent' },
  subtle: { fill: 'background', foreground: 'primary' },
} as const;

interface TextBadgeProps {
  text: string;
  size: number;
  variant: keyof typeof VARIANTS;
}

/** An initial or a number in a circle, where there is no picture. Hidden from screen readers. */
export function TextBadge({ text, size, variant }: TextBadgeProps) {
  const { colors } = useTheme();
  const { fill, foreground } = VARIANTS[variant];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors[fill],
      }}
    >
      <Text
        variant="strong"
        color={foreground}
        style={{ fontSize: size / 2, lineHeight: size * 0.7 }}
      >
        {text}
      </Text>
    </View>
  );
}
