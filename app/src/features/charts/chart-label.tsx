import type { StyleProp, TextStyle } from 'react-native';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';

const FONT_SIZE = 13;
const LINE_HEIGHT = 20;
const MAX_AVERAGE_GLYPH_WIDTH = 9;

export const getLabelHeight = (textScale: number) => Math.round(LINE_HEIGHT * textScale);

/** A width that fits the longest of `texts`. */
export function estimateLabelWidth(texts: string[], textScale: number): number {
  return Math.max(...texts.map(({ length }) => length)) * MAX_AVERAGE_GLYPH_WIDTH * textScale;
}

export function ChartLabel({ text, style }: { text: string; style?: StyleProp<TextStyle> }) {
  const { textScale } = useTheme();
  const size = {
    fontSize: Math.round(FONT_SIZE * textScale),
    lineHeight: getLabelHeight(textScale),
  };
  return (
    <Text centered variant="secondary" style={[size, style]}>
      {text}
    </Text>
  );
}
