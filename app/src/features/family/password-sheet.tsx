import { familyEndpoints } from '@steady/domain/api/family';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { PasswordField } from '../accounts/credential-fields';
import { useAppForm } from '../forms/use-app-form';

interface PasswordFormProps {
  effect: string;
  actionLabel: string;
  variant?: ButtonProps['variant'];
  onConfirm: (password: string) => Promise<void>;
}

function PasswordForm({ effect, actionLabel, variant = 'primary', onConfirm }: PasswordFormProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: familyEndpoints.checkPassword.input,
    initialValues: { password: '' },
  });
  const submitPassword = () => form.submitForm(({ password }) => onConfirm(password));
  return (
    <>
      <Text>{effect}</Text>
      <PasswordField
        label={t('family.password')}
        {...form.bindField('password')}
        onSubmit={submitPassword}
      />
      <Button variant={variant} label={actionLabel} onPress={submitPassword} />
    </>
  );
}

/** Confirms an action with the account's password. */
export function PasswordSheet({
  title,
  onClose,
  ...formProps
}: PasswordFormProps & { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} closeLabel={t('common.cancel')} onClose={onClose}>
      <PasswordForm {...formProps} />
    </Sheet>
  );
}
