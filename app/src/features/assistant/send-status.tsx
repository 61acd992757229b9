import { getErrorCode } from '@steady/domain/api/errors';
import LifeBuoy from '@lucide/icons/icons/life-buoy';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../data/sync/use-sync-state';
import { describeError } from '../../i18n/describe-error';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { CrisisButton } from './reply-actions';
import type { ChatSender } from './use-chat-sender';

function CrisisNotice() {
  const { t } = useTranslation();
  const title = t('assistant.crisisTitle');
  useAnnouncement(title);
  return (
    <Notice tone="surface" icon={LifeBuoy} title={title} text={t('assistant.crisisText')}>
      <CrisisButton />
    </Notice>
  );
}

function SendFailure({ error, onRetry }: { error: unknown; onRetry: () => Promise<void> }) {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'offline';
  const title = isOffline ? t('common.offline') : describeError(error, t);
  useAnnouncement(title);
  return (
    <Notice icon={isOffline ? WifiOff : undefined} title={title} text={t('assistant.notAnswered')}>
      <Button size="small" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}

/** The status of the message that has no answer yet. Crisis help always comes first. */
export function SendStatus({ sender }: { sender: ChatSender }) {
  const { t } = useTranslation();
  const isOffline = useSyncStatus() === 'offline';
  const { state, needsCrisisHelp, sendContent } = sender;
  return (
    <>
      {needsCrisisHelp && <CrisisNotice />}
      {state.status === 'sending' && (
        <Text role="status" variant="secondary">
          {t('assistant.waiting')}
        </Text>
      )}
      {state.status === 'overQuota' && needsCrisisHelp && (
        <Text variant="secondary">{t('assistant.notSentOverQuota')}</Text>
      )}
      {state.status === 'failed' && (
        <SendFailure error={state.error} onRetry={() => sendContent(state.content)} />
      )}
      {isOffline && !('content' in state) && (
        <Notice icon={WifiOff} title={t('common.offline')} text={t('assistant.historyOffline')} />
      )}
    </>
  );
}
