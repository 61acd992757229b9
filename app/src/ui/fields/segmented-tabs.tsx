import { Row } from '../layout';
import { RADIUS, useTheme } from '../theme/theme';
import { Chip } from './chip';
import type { ChoiceProps } from './choice-field';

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
          style={options.length === 2 ? { flexGrow: 1, minWidth: '49%' } : { flexGrow: 1 }}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
