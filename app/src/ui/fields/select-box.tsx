import ChevronDown from '@lucide/icons/icons/chevron-down';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { useInputBoxStyle } from './field';

interface SelectBoxProps {
  label: string;
  valueText: string;
  error?: string;
  onPress: () => void;
}

/** Shows a field's value, and opens the list to choose it from. */
export function SelectBox({ label, valueText, error, onPress }: SelectBoxProps) {
  return (
    <Touchable
      label={`${label}: ${valueText}`}
      onPress={onPress}
      style={[useInputBoxStyle(error), { flexDirection: 'row', alignItems: 'center', gap: 8 }]}
    >
      <Text style={{ flex: 1 }}>{valueText}</Text>
      <Icon glyph={ChevronDown} />
    </Touchable>
  );
}
