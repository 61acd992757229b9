import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Row } from '../layout';
import { useTheme } from '../theme/theme';
import { Chip, type ChoiceOption } from './chip';
import { countChipColumns } from './chip-columns';
import { FieldFrame, type FieldProps } from './field';

const SCREEN_PADDING = 32;
const MAX_ROW_WIDTH = 648;
/** The part of each column that the gap between chips can take. */
const GAP_PERCENT = 3;

export interface ChoiceProps<Value, Selection> extends FieldProps<Selection> {
  options: readonly ChoiceOption<Value>[];
  /** May save at once: a rejected promise is shown to the user. */
  onChange: (value: Selection) => unknown;
}

/** Fills each row with chips of about equal width. A long label still gets the width it needs. */
function useChipStyle(options: readonly ChoiceOption<unknown>[]): ViewStyle {
  const { textScale } = useTheme();
  const rowWidth = Math.min(useWindowDimensions().width - SCREEN_PADDING, MAX_ROW_WIDTH);
  const labels = options.map(({ label }) => label);
  const columnCount = countChipColumns(labels, rowWidth, textScale);
  return { flexGrow: 1, minWidth: `${100 / columnCount - GAP_PERCENT}%` };
}

export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceProps<Value, Value>) {
  const chipStyle = useChipStyle(options);
  return (
    <FieldFrame {...frame}>
      <Row wrap role="radiogroup" aria-label={frame.label}>
        {options.map((option) => (
          <Chip
            {...option}
            key={String(option.value)}
            role="radio"
            style={chipStyle}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function MultiChoiceField<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceProps<Value, Value[]>) {
  const chipStyle = useChipStyle(options);
  const toggleValue = (toggled: Value) =>
    onChange(
      value.includes(toggled) ? value.filter((item) => item !== toggled) : [...value, toggled],
    );
  return (
    <FieldFrame {...frame}>
      <Row wrap role="group" aria-label={frame.label}>
        {options.map((option) => (
          <Chip
            {...option}
            key={String(option.value)}
            role="checkbox"
            style={chipStyle}
            isSelected={value.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
