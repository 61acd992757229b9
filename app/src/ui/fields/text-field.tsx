import { TextInput, type TextInputProps } from 'react-native';
import { useTextStyle } from '../text';
import { useTheme } from '../theme/theme';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './field';

type TextFieldProps = FieldProps<string> & Omit<TextInputProps, 'value' | 'onChange'>;

/** The input alone, for a field that puts something beside it. */
export function TextBox({ label, hint, error, onChange, style, ...props }: TextFieldProps) {
  const { colors, isDark, textScale } = useTheme();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={!!error}
      accessibilityHint={error ?? hint}
      allowFontScaling={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.mutedForeground}
      onChangeText={onChange}
      style={[
        useTextStyle('body'),
        useInputBoxStyle(error),
        { minWidth: 0 },
        props.multiline && { minHeight: 100 * textScale, textAlignVertical: 'top' },
        style,
      ]}
      {...props}
    />
  );
}

/** Pass no `maxLength`: it cuts pasted text silently. The schema's message says what is too long. */
export function TextField(props: TextFieldProps) {
  return (
    <FieldFrame label={props.label} hint={props.hint} error={props.error}>
      <TextBox {...props} />
    </FieldFrame>
  );
}
