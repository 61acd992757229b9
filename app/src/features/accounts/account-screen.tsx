import type { EndpointOutput } from '@steady/domain/api/contract';
import { router } from 'expo-router';
import MailCheck from '@lucide/icons/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';
import { useSubjectDay } from '../../data/subject/use-now';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { EmailVerification } from './email-verification';

function DeviceList({ sessions }: Pick<EndpointOutput<'getAccount'>, 'sessions'>) {
  const { t } = useTranslation();
  const { callApi } = useWorkspace();
  const { formatDateTime } = useFormatter();
  const { zone } = useSubjectDay();
  return (
    <Section title={t('accounts.devices')}>
      <List>
        {sessions.map(({ id, deviceName, lastSeenAt, isCurrent }) => (
          <ListRow
            key={id}
            title={deviceName}
            detail={
              isCurrent
                ? t('accounts.thisDevice')
                : t('accounts.lastUsed', { time: formatDateTime(lastSeenAt, zone) })
            }
            actions={
              !isCurrent && (
                <Button
                  size="small"
                  label={t('accounts.signOut.action')}
                  spokenLabel={`${t('accounts.signOut.action')}: ${deviceName}`}
                  onPress={() => callApi('endSession', { sessionId: id })}
                />
              )
            }
          />
        ))}
      </List>
    </Section>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const read = useRemoteQuery('getAccount', {});
  return (
    <Screen title={t('settings.sections.account')} subtitle={useWorkspace().account?.email}>
      <ReadView read={read}>
        {({ isEmailVerified, sessions }) => (
          <>
            {isEmailVerified ? (
              <Notice tone="tint" icon={MailCheck} title={t('accounts.verification.done')} />
            ) : (
              <EmailVerification />
            )}
            <DeviceList sessions={sessions} />
          </>
        )}
      </ReadView>
      <List>
        <ListRow
          title={t('accounts.changePassword')}
          onPress={() => router.push('/settings/password')}
        />
        <ListRow
          title={t('accounts.deletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </List>
    </Screen>
  );
}
