import { getErrorCode } from '@steady/domain/api/errors';
import { familyEndpoints } from '@steady/domain/api/family';
import Mail from '@lucide/icons/icons/mail';
import { useTranslation } from 'react-i18next';
import { countUnsentChanges } from '../../data/profiles/ended-profiles';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';
import { useSubjectDay } from '../../data/subject/use-now';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { CheckList } from '../../ui/check-list';
import { Panel } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { Notice } from '../../ui/notice';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { EmailField, PasswordField } from '../accounts/credential-fields';
import { useAppForm } from '../forms/use-app-form';
import { ProfileRoute } from './profile-route';
import type { Person } from './use-person';

function HandoverForm({ profile: { id: ownerId, name } }: { profile: Person }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showMessage = useShowMessage();
  const form = useAppForm({
    schema: familyEndpoints.startHandover.input,
    initialValues: { ownerId, email: '', password: '' },
  });

  const startHandover = () =>
    form.submitForm(async (input) => {
      // The person receives what the server holds, so it must hold everything.
      await workspace.sync.syncNow();
      await workspace.images.syncImages(workspace.listOwnerIds());
      if ((await countUnsentChanges(workspace, ownerId)) > 0) {
        return showMessage({ text: t('family.handover.unsent'), isError: true });
      }
      try {
        await workspace.callApi('startHandover', input);
        workspace.signals.emit({ topic: 'account' });
      } catch (error) {
        if (getErrorCode(error) !== 'emailTaken') throw error;
        showMessage({ text: t('family.handover.emailTaken'), isError: true });
      }
    });

  return (
    <Screen
      title={t('family.handover.title')}
      subtitle={name}
      footer={
        <Button variant="primary" label={t('family.handover.send')} onPress={startHandover} />
      }
    >
      <Panel>
        <CheckList
          items={[
            t('family.handover.history', { name }),
            t('family.handover.permissions', { name }),
            t('family.handover.devices'),
          ]}
        />
        <Text variant="secondary">{t('family.handover.untilAccepted', { name })}</Text>
      </Panel>
      <EmailField
        label={t('family.handover.email', { name })}
        autoComplete="off"
        {...form.bindField('email')}
      />
      <PasswordField
        label={t('family.password')}
        {...form.bindField('password')}
        onSubmit={startHandover}
      />
    </Screen>
  );
}

function Handover({ profile }: { profile: Person }) {
  const { t } = useTranslation();
  const { callApi, signals } = useWorkspace();
  const { formatDateTime } = useFormatter();
  const { zone } = useSubjectDay();
  const { id: ownerId, name } = profile;
  const read = useRemoteQuery('getHandover', { ownerId });

  async function cancelHandover(): Promise<void> {
    await callApi('cancelHandover', { ownerId });
    signals.emit({ topic: 'account' });
  }

  if (read.status === 'ready' && !read.value.handover) return <HandoverForm profile={profile} />;
  return (
    <Screen title={t('family.handover.title')} subtitle={name}>
      <ReadView read={read}>
        {({ handover }) =>
          handover && (
            <Notice
              tone="tint"
              icon={Mail}
              title={t('family.handover.pendingTitle', { name })}
              text={t('family.handover.pendingText', {
                email: handover.email,
                time: formatDateTime(handover.expiresAt, zone),
              })}
            >
              <Button size="small" label={t('family.handover.cancel')} onPress={cancelHandover} />
            </Notice>
          )
        }
      </ReadView>
    </Screen>
  );
}

export function HandoverScreen() {
  return <ProfileRoute>{(profile) => <Handover profile={profile} />}</ProfileRoute>;
}
