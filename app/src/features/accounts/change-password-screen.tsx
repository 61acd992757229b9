import { accountEndpoints } from '@steady/domain/api/accounts';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { Button } from '../../ui/button';
import { useShowMessage } from '../../ui/messages';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAppForm } from '../forms/use-app-form';
import { PasswordField } from './credential-fields';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { callApi } = useWorkspace();
  const showMessage = useShowMessage();
  const form = useAppForm({
    schema: accountEndpoints.changePassword.input,
    initialValues: { currentPassword: '', newPassword: '' },
  });
  const changePassword = () =>
    form.submitForm(async (input) => {
      await callApi('changePassword', input);
      showMessage({ text: t('accounts.passwordChanged') });
      navigateBack();
    });

  return (
    <Screen
      title={t('accounts.changePassword')}
      footer={
        <Button variant="primary" label={t('accounts.savePassword')} onPress={changePassword} />
      }
    >
      <Text color="mutedForeground">{t('accounts.changePasswordEffect')}</Text>
      <PasswordField label={t('accounts.currentPassword')} {...form.bindField('currentPassword')} />
      <PasswordField
        isNew
        label={t('accounts.newPassword')}
        {...form.bindField('newPassword')}
        onSubmit={changePassword}
      />
    </Screen>
  );
}
