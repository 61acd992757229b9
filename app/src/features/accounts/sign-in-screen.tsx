import { accountEndpoints } from '@steady/domain/api/accounts';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/session/session-context';
import { useSyncStatus } from '../../data/sync/use-sync-state';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Screen } from '../../ui/screen';
import { useAppForm } from '../forms/use-app-form';

export function SignInScreen() {
  const { t } = useTranslation();
  const { deviceName } = useDevice().system;
  const { workspace, manager } = useSession();
  const isExpired = useSyncStatus() === 'sessionExpired';
  const form = useAppForm({
    schema: accountEndpoints.signIn.input,
    initialValues: { email: workspace.account?.email ?? '', password: '', deviceName },
  });
  const signIn = () =>
    form.submitForm(async (input) =>
      manager.startSession(await workspace.callApi('signIn', input)),
    );

  if (workspace.account && !isExpired) return <Redirect href="/" />;
  return (
    <Screen
      title={t('accounts.signIn')}
      footer={<Button variant="primary" label={t('accounts.signIn')} onPress={signIn} />}
    >
      <TextField
        label={t('accounts.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        {...form.bindField('email')}
      />
      <TextField
        label={t('accounts.password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        {...form.bindField('password')}
      />
    </Screen>
  );
}
