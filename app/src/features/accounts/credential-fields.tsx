import Eye from '@lucide/icons/icons/eye';
import EyeOff from '@lucide/icons/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { FieldFrame, type FieldProps } from '../../ui/fields/field';
import { TextBox, TextField } from '../../ui/fields/text-field';
import { Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme/theme';
import { useAction } from '../../ui/use-action';

type BoundField = Omit<FieldProps<string>, 'label'>;

export function EmailField(props: BoundField & { label?: string; autoComplete?: 'off' }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('accounts.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailCodeField(props: BoundField) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('accounts.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

interface PasswordFieldProps extends BoundField {
  label?: string;
  isNew?: boolean;
  /** Called by the keyboard's Go key. */
  onSubmit?: () => Promise<void>;
}

export function PasswordField({ isNew, onSubmit, ...field }: PasswordFieldProps) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  const { runAction } = useAction(() => onSubmit?.());
  const frame = {
    label: t('accounts.password'),
    hint: isNew ? t('accounts.passwordHint') : undefined,
    ...field,
  };
  const toggleLabel = t(isVisible ? 'accounts.hide' : 'accounts.show');

  return (
    <FieldFrame {...frame}>
      <Row wrap>
        <TextBox
          {...frame}
          secureTextEntry={!isVisible}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={onSubmit ? 'go' : 'done'}
          onSubmitEditing={runAction}
          style={{ flexGrow: 1, flexShrink: 1, width: 150 * textScale }}
        />
        <Button
          icon={isVisible ? EyeOff : Eye}
          label={toggleLabel}
          spokenLabel={`${toggleLabel}: ${frame.label}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      </Row>
    </FieldFrame>
  );
}
