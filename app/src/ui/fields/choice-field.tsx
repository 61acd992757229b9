import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { RADIUS, TARGET_SIZE, useTheme } from '../theme/theme';
import { Touchable } from '../touchable';
import { countChipColumns } from './chip-columns';
import { FieldFrame, type FieldProps } from './field';

const SCREEN_PADDING = 32;
const MAX_ROW_WIDTH = 648;
/** The part of each column that the gap between chips can take. */
const GAP_PERCENT = 3;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
}

interface ChipProps extends Omit<ChoiceOption<unknown>, 'value'> {
  role: 'radio' | 'checkbox' | 'tab';
  isSelected: boolean;
  onPress: () => unknown;
  style?: ViewStyle;
}

/** Tinted when selected, because a solid fill is kept for the screen's main action. */
export function Chip({ label, spokenLabel, role, isSelected, onPress, style }: ChipProps) {
  const { colors } = useTheme();
  const isTab = role === 'tab';
  const borderWidth = isSelected ? 2 : 1;
  const unselectedBorderColor = isTab ? colors.surface : colors.line;
  return (
    <Touchable
      role={role}
      label={spokenLabel ?? label}
      {...(isTab ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      onPress={onPress}
      style={[
        {
          justifyContent: 'center',
          maxWidth: '100%',
          minWidth: TARGET_SIZE.small,
          minHeight: TARGET_SIZE.small,
          paddingHorizontal: (isTab ? 8 : 14) - borderWidth,
          paddingVertical: 8 - borderWidth,
          borderRadius: RADIUS.control,
          borderWidth,
          borderColor: isSelected ? colors.primary : unselectedBorderColor,
          backgroundColor: isSelected ? colors.tint : colors.surface,
        },
        style,
      ]}
    >
      <Text centered variant="label" color={isSelected ? 'primary' : 'ink'}>
        {label}
      </Text>
      {/* Out of the flow, so that choosing one chip never moves the others. */}
      {isSelected && !isTab && (
        <Row style={{ position: 'absolute', top: 1, right: 4 }}>
          <Icon glyph={Check} size={13} color="primary" />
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

/** Switches between views inside one screen. */
export function SegmentedTabs<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, Value>) {
  const { colors } = useTheme();
  return (
    <Row
      wrap
      gap={0}
      role="tablist"
      aria-label={label}
      style={{
        padding: 3,
        borderRadius: RADIUS.panel,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
      }}
    >
      {options.map((option) => (
        <Chip
          {...option}
          key={String(option.value)}
          role="tab"
          style={{ flexGrow: 1 }}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
