import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from './theme/palettes';
import { FONT_FAMILY, useTheme } from './theme/theme';
import { useAnnouncement } from './use-announcement';

const VARIANTS = {
  title: { size: 30, isBold: true, color: 'foreground' },
  heading: { size: 22, isBold: true, color: 'foreground' },
  strong: { size: 18, isBold: true, color: 'foreground' },
  body: { size: 18, isBold: false, color: 'foreground' },
  label: { size: 16, isBold: true, color: 'mutedForeground' },
  secondary: { size: 16, isBold: false, color: 'mutedForeground' },
} as const;

export type TextVariant = keyof typeof VARIANTS;

export function useTextStyle(
  variant: TextVariant,
  color?: ColorName,
  maxScale = Infinity,
): TextStyle {
  const { colors, textScale } = useTheme();
  const { size, isBold, color: defaultColor } = VARIANTS[variant];
  // Headings grow by the same amount as body text, as on both phones, so long words still fit.
  const growth = Math.min(size, VARIANTS.body.size) * (Math.min(textScale, maxScale) - 1);
  const fontSize = Math.round(size + growth);
  return {
    color: colors[color ?? defaultColor],
    fontFamily: isBold ? FONT_FAMILY.bold : FONT_FAMILY.regular,
    fontSize,
    lineHeight: Math.round(fontSize * 1.3),
  };
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Only for fixed chrome, such as the header, which would otherwise fill the screen. */
  maxScale?: number;
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color,
  centered,
  maxScale,
  headingLevel,
  style,
  ...props
}: TextProps) {
  const textStyle = useTextStyle(variant, color, maxScale);
  // A browser announces an alert itself. A phone does not.
  useAnnouncement(
    props.role === 'alert' && typeof props.children === 'string' ? props.children : undefined,
  );
  return (
    <NativeText
      allowFontScaling={false}
      accessibilityLanguage={useTheme().language}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      style={[
        textStyle,
        { flexShrink: 1, maxWidth: '100%' },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
