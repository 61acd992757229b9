import type { StyleProp, TextStyle } from 'react-native';
import { Text } from '../../ui/text';

/** Fixed, because a label must fit its bar. The sentence and the table grow with the text size. */
const CHART_LABEL_SIZE = { fontSize: 13, lineHeight: 20 };

export function ChartLabel({ text, style }: { text: string; style?: StyleProp<TextStyle> }) {
  return (
    <Text centered variant="secondary" style={[CHART_LABEL_SIZE, style]}>
      {text}
    </Text>
  );
}
