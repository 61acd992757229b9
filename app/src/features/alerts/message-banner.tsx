import { router } from 'expo-router';
import Bell from '@lucide/icons/icons/bell';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';
import { Banner } from '../../ui/banner';

/** The newest inbox message, for a device that cannot show notifications. */
export function MessageBanner() {
  const { t } = useTranslation();
  const { callApi, signals } = useWorkspace();
  const read = useRemoteQuery(
    'listInbox',
    {},
    { needsPolling: (inbox) => inbox.messages.length > 0 },
  );
  const messages = getReadValue(read)?.messages ?? [];
  const newest = messages.find(
    ({ shouldNotify, payload }) => shouldNotify && !payload.path.startsWith('/alerts/'),
  );
  if (!newest) return null;
  const { path } = newest.payload;

  async function acknowledgeMessages(): Promise<void> {
    const ids = messages
      .filter(({ payload }) => payload.path === path)
      .map(({ payload }) => payload.messageId);
    await callApi('acknowledgeMessages', { ids });
    signals.emit({ topic: 'account' });
  }

  function openMessage(): Promise<void> {
    router.push(path);
    return acknowledgeMessages();
  }

  return (
    <Banner
      icon={Bell}
      tone="tint"
      text={newest.title}
      actions={[
        { label: t('alerts.openMessage'), onPress: openMessage },
        { label: t('common.close'), onPress: acknowledgeMessages },
      ]}
    />
  );
}
