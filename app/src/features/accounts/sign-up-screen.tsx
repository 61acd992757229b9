import { accountEndpoints } from '@steady/domain/api/accounts';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/session/session-context';
import { startFirstSession } from '../../data/session/start-first-session';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAppForm } from '../forms/use-app-form';
import { EmailField, PasswordField } from './credential-fields';
import { SignedOutOnly } from './signed-out-only';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { workspace, manager } = useSession();
  const { language } = useViewer().preferences;
  const form = useAppForm({
    schema: accountEndpoints.signUp.input,
    initialValues: {
      displayName: '',
      email: '',
      password: '',
      language,
      deviceName: system.deviceName,
      zone: system.getLocaleSettings().zone,
    },
  });
  const signUp = () =>
    form.submitForm(async (input) =>
      startFirstSession(manager, await workspace.callApi('signUp', input)),
    );

  return (
    <SignedOutOnly>
      <Screen
        title={t('accounts.signUpTitle')}
        footer={<Button variant="primary" label={t('accounts.signUp')} onPress={signUp} />}
      >
        <Text color="mutedForeground">{t('accounts.privacyPromise')}</Text>
        <TextField
          label={t('accounts.name')}
          hint={t('accounts.nameHint')}
          autoComplete="given-name"
          {...form.bindField('displayName')}
        />
        <EmailField {...form.bindField('email')} />
        <PasswordField isNew {...form.bindField('password')} onSubmit={signUp} />
      </Screen>
    </SignedOutOnly>
  );
}
