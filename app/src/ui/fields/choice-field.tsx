import { Chip, type ChoiceOption } from './chip';
import { ChipGrid } from './chip-grid';
import { FieldFrame, type FieldProps } from './field';

export interface ChoiceProps<Value, Selection> extends FieldProps<Selection> {
  options: readonly ChoiceOption<Value>[];
  /** May save at once: a rejected promise is shown to the user. */
  onChange: (value: Selection) => unknown;
}

export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceProps<Value, Value>) {
  return (
    <FieldFrame {...frame}>
      <ChipGrid role="radiogroup" label={frame.label} options={options}>
        {(option) => (
          <Chip
            {...option}
            role="radio"
            style={{ flexGrow: 1 }}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        )}
      </ChipGrid>
    </FieldFrame>
  );
}

export function MultiChoiceField<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceProps<Value, Value[]>) {
  const toggleValue = (toggled: Value) =>
    onChange(
      value.includes(toggled) ? value.filter((item) => item !== toggled) : [...value, toggled],
    );
  return (
    <FieldFrame {...frame}>
      <ChipGrid role="group" label={frame.label} options={options}>
        {(option) => (
          <Chip
            {...option}
            role="checkbox"
            style={{ flexGrow: 1 }}
            isSelected={value.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        )}
      </ChipGrid>
    </FieldFrame>
  );
}
