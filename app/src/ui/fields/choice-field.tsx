import Check from 'lucide-react-native/icons/check';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { RADIUS, TARGET_SIZE, useTheme } from '../theme/theme';
import { Touchable } from '../touchable';
import { FieldFrame, type FieldProps } from './field';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
}

interface ChipProps extends Omit<ChoiceOption<unknown>, 'value'> {
  role: 'radio' | 'checkbox' | 'tab';
  isSelected: boolean;
  onPress: () => unknown;
}

export function Chip({ label, spokenLabel, role, isSelected, onPress }: ChipProps) {
  const { colors } = useTheme();
  const isTab = role === 'tab';
  return (
    <Touchable
      role={role}
      label={spokenLabel ?? label}
      {...(isTab ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      onPress={onPress}
      style={{
        flexGrow: isTab ? 1 : 0,
        justifyContent: 'center',
        maxWidth: '100%',
        minWidth: TARGET_SIZE.small,
        minHeight: TARGET_SIZE.small,
        paddingHorizontal: isTab ? 8 : 16,
        paddingVertical: 8,
        borderRadius: RADIUS.control,
        borderWidth: 1,
        borderColor: isSelected ? colors.primary : colors.line,
        backgroundColor: isSelected ? colors.primary : colors.surface,
      }}
    >
      <Text centered variant="label" color={isSelected ? 'onAccent' : 'ink'}>
        {label}
      </Text>
      {/* Out of the flow, so that choosing one chip never moves the others. */}
      {isSelected && !isTab && (
        <Row style={{ position: 'absolute', top: 2, right: 4 }}>
          <Icon glyph={Check} size={13} color="onAccent" />
        </Row>
      )}
    </Touchable>
  );
}

interface ChoiceProps<Value, Selection> extends FieldProps<Selection> {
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
      <Row wrap role="radiogroup" aria-label={frame.label}>
        {options.map((option) => (
          <Chip
            {...option}
            key={String(option.value)}
            role="radio"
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
            isSelected={value.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** Switches between views inside one screen. */
export function SegmentedTabs<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, Value>) {
  return (
    <Row wrap gap={4} role="tablist" aria-label={label}>
      {options.map((option) => (
        <Chip
          {...option}
          key={String(option.value)}
          role="tab"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
