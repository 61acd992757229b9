import { accountEndpoints } from '@steady/domain/api/accounts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useAppForm } from '../forms/use-app-form';
import { EmailField, PasswordField } from './credential-fields';
import { SignedOutOnly } from './signed-out-only';

export function SignInScreen() {
  const { t } = useTranslation();
  const { deviceName } = useDevice().system;
  const { workspace, manager } = useSession();
  const form = useAppForm({
    schema: accountEndpoints.signIn.input,
    initialValues: { email: workspace.account?.email ?? '', password: '', deviceName },
  });
  const signIn = () =>
    form.submitForm(async (input) =>
      manager.startSession(await workspace.callApi('signIn', input)),
    );

  return (
    <SignedOutOnly>
      <Screen
        title={t('accounts.signIn')}
        footer={<Button variant="primary" label={t('accounts.signIn')} onPress={signIn} />}
      >
        <EmailField {...form.bindField('email')} />
        <PasswordField {...form.bindField('password')} onSubmit={signIn} />
        <Column gap={0}>
          <Button
            variant="plain"
            label={t('accounts.forgotPassword')}
            onPress={() => router.push('/reset-password')}
          />
          <Button
            variant="plain"
            label={t('family.takeover.title')}
            onPress={() => router.push('/take-over')}
          />
        </Column>
      </Screen>
    </SignedOutOnly>
  );
}
