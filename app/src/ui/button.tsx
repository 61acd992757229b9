import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { RADIUS, TARGET_SIZE, useTheme } from './theme/theme';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { fill: 'primary', outline: 'primary', foreground: 'onAccent' },
  calm: { fill: 'calm', outline: 'calm', foreground: 'onAccent' },
  secondary: { fill: 'surface', outline: 'line', foreground: 'foreground' },
  help: { fill: 'helpTint', outline: 'help', foreground: 'help' },
  plain: { fill: null, outline: null, foreground: 'foreground' },
} as const;

const TEXT_VARIANTS = { small: 'label', medium: 'strong', large: 'heading' } as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** Replaces `label` for screen readers where the label repeats, as in "Done: Brush teeth". */
  spokenLabel?: string;
  icon?: IconGlyph;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof TARGET_SIZE;
  /** Its share of the free width in a `Row`. */
  grow?: number;
  maxTextScale?: number;
}

export function Button({
  label,
  spokenLabel,
  icon,
  variant = 'secondary',
  size = 'medium',
  grow,
  maxTextScale,
  style,
  ...props
}: ButtonProps) {
  const { colors, isLargeText } = useTheme();
  const { fill, outline, foreground } = VARIANTS[variant];
  // With large text the label needs the icon's width to keep its words whole.
  const hasIconSpace = !isLargeText || maxTextScale !== undefined;
  // Without an outline or an icon, a large label would look like a heading.
  const isUnderlined = variant === 'plain' && !hasIconSpace;
  return (
    <Touchable
      label={spokenLabel ?? label}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: 8,
          flexGrow: grow,
          maxWidth: '100%',
          minWidth: TARGET_SIZE.small,
          minHeight: TARGET_SIZE[size],
          paddingHorizontal: size === 'small' ? 12 : 16,
          paddingVertical: 8,
          borderRadius: RADIUS.control,
          borderWidth: 1,
          borderColor: outline ? colors[outline] : 'transparent',
          backgroundColor: fill ? colors[fill] : 'transparent',
        },
        style,
      ]}
      {...props}
    >
      {icon && hasIconSpace && (
        <Icon glyph={icon} color={foreground} size={size === 'large' ? 26 : 22} />
      )}
      <Text
        centered
        variant={TEXT_VARIANTS[size]}
        color={foreground}
        maxScale={maxTextScale}
        style={isUnderlined && { textDecorationLine: 'underline' }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
