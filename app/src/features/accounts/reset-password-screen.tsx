import { accountEndpoints } from '@steady/domain/api/accounts';
import Mail from '@lucide/icons/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useWorkspace } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAppForm } from '../forms/use-app-form';
import { EmailCodeField, EmailField, PasswordField } from './credential-fields';
import { SignedOutOnly } from './signed-out-only';

function RequestCodeStep({ onRequested }: { onRequested: (email: string) => void }) {
  const { t } = useTranslation();
  const { callApi, account } = useWorkspace();
  const form = useAppForm({
    schema: accountEndpoints.requestPasswordReset.input,
    initialValues: { email: account?.email ?? '' },
  });
  const requestCode = () =>
    form.submitForm(async (input) => {
      await callApi('requestPasswordReset', input);
      onRequested(input.email);
    });

  return (
    <Screen
      title={t('accounts.reset.title')}
      footer={<Button variant="primary" label={t('accounts.sendCode')} onPress={requestCode} />}
    >
      <Text color="mutedForeground">{t('accounts.reset.explanation')}</Text>
      <EmailField {...form.bindField('email')} />
    </Screen>
  );
}

function NewPasswordStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const { deviceName } = useDevice().system;
  const { workspace, manager } = useSession();
  const form = useAppForm({
    schema: accountEndpoints.resetPassword.input,
    initialValues: { email, code: '', password: '', deviceName },
  });
  const resetPassword = () =>
    form.submitForm(async (input) =>
      manager.startSession(await workspace.callApi('resetPassword', input)),
    );

  return (
    <Screen
      title={t('accounts.reset.title')}
      onBack={onBack}
      footer={
        <Button variant="primary" label={t('accounts.savePassword')} onPress={resetPassword} />
      }
    >
      <Notice
        tone="tint"
        icon={Mail}
        title={t('accounts.reset.codeSent')}
        text={t('accounts.reset.codeSentTo', { email })}
      />
      <EmailCodeField {...form.bindField('code')} />
      <PasswordField
        isNew
        label={t('accounts.newPassword')}
        {...form.bindField('password')}
        onSubmit={resetPassword}
      />
    </Screen>
  );
}

export function ResetPasswordScreen() {
  const [email, setEmail] = useState<string | null>(null);
  return (
    <SignedOutOnly>
      {email ? (
        <NewPasswordStep email={email} onBack={() => setEmail(null)} />
      ) : (
        <RequestCodeStep onRequested={setEmail} />
      )}
    </SignedOutOnly>
  );
}
