import { accountEndpoints } from '@steady/domain/api/accounts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/session/session-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SoleGuardianNotices } from '../family/sole-guardian-notices';
import { useAppForm } from '../forms/use-app-form';
import { PasswordField } from './credential-fields';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { workspace, manager } = useSession();
  const form = useAppForm({
    schema: accountEndpoints.deleteAccount.input,
    initialValues: { password: '' },
  });
  const deleteAccount = () =>
    form.submitForm(async (input) => {
      await workspace.callApi('deleteAccount', input);
      await manager.endSession();
    });

  return (
    <Screen
      title={t('accounts.deletion.title')}
      subtitle={workspace.account?.email}
      footer={
        <Button variant="help" label={t('accounts.deletion.action')} onPress={deleteAccount} />
      }
    >
      <Notice title={t('accounts.deletion.warning')} text={t('accounts.deletion.effect')}>
        <Button
          size="small"
          label={t('accounts.exportFirst')}
          onPress={() => router.push('/settings/data')}
        />
      </Notice>
      <SoleGuardianNotices />
      <PasswordField {...form.bindField('password')} />
    </Screen>
  );
}
