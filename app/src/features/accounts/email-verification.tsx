import { accountEndpoints } from '@steady/domain/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useAppForm } from '../forms/use-app-form';
import { EmailCodeField } from './credential-fields';

export function EmailVerification() {
  const { t } = useTranslation();
  const { callApi } = useWorkspace();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useAppForm({
    schema: accountEndpoints.verifyEmail.input,
    initialValues: { code: '' },
  });
  useAnnouncement(isCodeSent ? t('accounts.verification.codeSent') : undefined);

  const requestCode = () => callApi('requestEmailVerification', {}).then(() => setIsCodeSent(true));
  const verifyEmail = () =>
    form.submitForm(async (input) => void (await callApi('verifyEmail', input)));

  return (
    <Panel tone="notice">
      <Text variant="strong" headingLevel={2}>
        {t('accounts.verification.title')}
      </Text>
      <Text role="status">
        {t(isCodeSent ? 'accounts.verification.codeSent' : 'accounts.verification.reason')}
      </Text>
      {isCodeSent && (
        <>
          <EmailCodeField {...form.bindField('code')} />
          <Button
            variant="primary"
            label={t('accounts.verification.submit')}
            onPress={verifyEmail}
          />
        </>
      )}
      <Button
        label={t(isCodeSent ? 'accounts.sendNewCode' : 'accounts.sendCode')}
        onPress={requestCode}
      />
    </Panel>
  );
}
