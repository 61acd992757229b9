import { TextInput, type TextInputProps } from 'react-native';
import { useTextStyle } from '../text';
import { TARGET_SIZE, useTheme } from '../theme/theme';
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
        // The focus ring covers the border, so it stays clear of the label.
        { minWidth: 0, outlineOffset: -2 },
        props.multiline && { minHeight: 100 * textScale, textAlignVertical: 'top' },
        style,
      ]}
      {...props}
    />
  );
}

/** One line of text, which wraps where it is wider than the box. */
export function WrappingTextBox({ onChange, ...props }: Omit<TextFieldProps, 'style'>) {
  return (
    <TextBox
      {...props}
      multiline
      scrollEnabled={false}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onChange={(text) => onChange(text.replaceAll('\n', ' '))}
      style={{ minHeight: TARGET_SIZE.medium, paddingTop: 15, paddingBottom: 15 }}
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
