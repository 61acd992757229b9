import { familyEndpoints } from '@steady/domain/api/family';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { useShowMessage } from '../../ui/messages';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { EmailCodeField, EmailField, PasswordField } from '../accounts/credential-fields';
import { SignedOutOnly } from '../accounts/signed-out-only';
import { useAppForm } from '../forms/use-app-form';
import { isNewOwnerValue } from './banners/new-owner-banner';

export function TakeoverScreen() {
  const { t } = useTranslation();
  const { deviceName } = useDevice().system;
  const { workspace, manager } = useSession();
  const showMessage = useShowMessage();
  const form = useAppForm({
    schema: familyEndpoints.acceptHandover.input,
    initialValues: { email: '', code: '', password: '', deviceName },
  });

  const acceptHandover = () =>
    form.submitForm(async (input) => {
      await manager.startSession(await workspace.callApi('acceptHandover', input));
      const { localValues } = (await manager.openWorkspace()).workspace;
      await localValues.set(isNewOwnerValue, true);
    });

  async function requestCode(): Promise<void> {
    if (!(await form.methods.trigger('email'))) return;
    await workspace.callApi('requestHandoverCode', { email: form.values.email });
    showMessage({ text: t('family.takeover.resent') });
  }

  return (
    <SignedOutOnly>
      <Screen
        title={t('family.takeover.title')}
        footer={
          <Button variant="primary" label={t('family.takeover.action')} onPress={acceptHandover} />
        }
      >
        <Text color="mutedForeground">{t('family.takeover.explanation')}</Text>
        <EmailField {...form.bindField('email')} />
        <EmailCodeField {...form.bindField('code')} />
        <PasswordField
          isNew
          label={t('accounts.newPassword')}
          {...form.bindField('password')}
          onSubmit={acceptHandover}
        />
        <Button variant="plain" label={t('family.takeover.resend')} onPress={requestCode} />
      </Screen>
    </SignedOutOnly>
  );
}
