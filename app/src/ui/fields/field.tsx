import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Column } from '../layout';
import { Text } from '../text';
import { RADIUS, TARGET_SIZE, useTheme } from '../theme/theme';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

export interface FieldProps<Value> extends FieldFrameProps {
  value: Value;
  onChange: (value: Value) => void;
}

export function FieldError({ error }: { error: string | undefined }) {
  if (!error) return null;
  return (
    <Text role="alert" variant="label" color="help">
      {error}
    </Text>
  );
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap={4}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError error={error} />
      {!!hint && <Text variant="secondary">{hint}</Text>}
    </Column>
  );
}

export function useInputBoxStyle(error: string | undefined) {
  const { colors } = useTheme();
  return {
    minHeight: TARGET_SIZE.medium,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
    borderWidth: error ? 2 : 1,
    borderColor: error ? colors.help : colors.line,
    backgroundColor: colors.surface,
  } satisfies ViewStyle;
}
