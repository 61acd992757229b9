import Check from '@lucide/icons/icons/check';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import { RADIUS, TARGET_SIZE, useTheme } from '../theme/theme';
import { Touchable } from '../touchable';

interface ToggleFieldProps {
  label: string;
  hint?: string;
  /** A switch is a setting; a checkbox is one of several options to include. */
  role?: 'switch' | 'checkbox';
  disabled?: boolean;
  value: boolean;
  /** May save at once: a rejected promise is shown to the user. */
  onChange: (value: boolean) => unknown;
}

function ToggleIndicator({ role, value }: Pick<ToggleFieldProps, 'role' | 'value'>) {
  const { colors } = useTheme();
  const frameStyle = {
    height: 32,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: value ? colors.primary : colors.line,
    backgroundColor: value ? colors.primary : colors.surface,
  } as const;

  if (role === 'checkbox') {
    return (
      <View style={[frameStyle, { width: 32, borderRadius: 8, alignItems: 'center' }]}>
        {value && <Icon glyph={Check} size={20} color="onAccent" />}
      </View>
    );
  }
  return (
    <View
      style={[
        frameStyle,
        {
          width: 52,
          padding: 4,
          borderRadius: RADIUS.pill,
          alignItems: value ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View
        style={{
          width: 20,
          height: 20,
          borderRadius: RADIUS.pill,
          backgroundColor: value ? colors.onAccent : colors.line,
        }}
      />
    </View>
  );
}

/** The whole row is the target. */
export function ToggleField({
  label,
  hint,
  role = 'switch',
  disabled,
  value,
  onChange,
}: ToggleFieldProps) {
  const { isLargeText } = useTheme();
  return (
    <Touchable
      role={role}
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[
        { gap: 12, minHeight: TARGET_SIZE.medium, paddingVertical: 12 },
        !isLargeText && { flexDirection: 'row', alignItems: 'center' },
      ]}
    >
      <Column gap={0} style={!isLargeText && { flex: 1 }}>
        <Text variant="strong">{label}</Text>
        {!!hint && <Text variant="secondary">{hint}</Text>}
      </Column>
      <ToggleIndicator role={role} value={value} />
    </Touchable>
  );
}
