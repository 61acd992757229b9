import type { AlertDelivery } from '@steady/domain/alerts/alert';
import { router } from 'expo-router';
import BellOff from '@lucide/icons/icons/bell-off';
import BellRing from '@lucide/icons/icons/bell-ring';
import Check from '@lucide/icons/icons/check';
import Clock from '@lucide/icons/icons/clock';
import Eye from '@lucide/icons/icons/eye';
import MessageCircle from '@lucide/icons/icons/message-circle';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useSubject } from '../../data/subject/subject';
import { useQueuedCommands, useSyncStatus } from '../../data/sync/use-sync-state';
import { joinDetails } from '../../i18n/join-details';
import { Button } from '../../ui/button';
import { List, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { findAlertCommand, type AlertEndpoint, type OwnAlert } from './own-alert';
import { useFormatInstant } from '../../i18n/use-format-instant';

const UNSENT_REASONS = {
  starting: 'sending',
  synced: 'sending',
  offline: 'offline',
  failed: 'failed',
  // The alert is sent from memory.
  storageFailed: 'sending',
  sessionExpired: 'signedOut',
  accountDeleted: 'signedOut',
} as const;

function useAlertCommand(endpoint: AlertEndpoint) {
  return findAlertCommand(getReadValue(useQueuedCommands()) ?? [], endpoint, useSubject().ownerId);
}

function UnsentNotice() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { errorCode, isMemoryOnly } = useAlertCommand('sendAlert') ?? {};
  const title = t('alerts.send.notSent');
  useAnnouncement(title);
  return (
    <Notice
      icon={status === 'offline' ? WifiOff : Clock}
      title={title}
      text={
        errorCode
          ? t(`errors.${errorCode}`)
          : t(`alerts.send.notSentBecause.${UNSENT_REASONS[status]}`)
      }
    >
      {isMemoryOnly && <Text>{t('alerts.send.notStored')}</Text>}
      {status === 'sessionExpired' && (
        <Button size="small" label={t('accounts.signIn')} onPress={() => router.push('/sign-in')} />
      )}
    </Notice>
  );
}

function SentNotice({ pressedAt }: { pressedAt: number }) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const title = t('alerts.send.sent');
  useAnnouncement(title);
  return (
    <Notice
      tone="calmTint"
      icon={BellRing}
      title={title}
      text={t('alerts.pressedAt', { time: formatInstant(pressedAt) })}
    />
  );
}

export function AlertStatus({ alert }: { alert: OwnAlert }) {
  const { t } = useTranslation();
  if (alert.deliveries === null) return <UnsentNotice />;
  if (alert.deliveries.length > 0) return <SentNotice pressedAt={alert.pressedAt} />;
  return (
    <Notice
      icon={BellOff}
      title={t('alerts.send.notReceived')}
      text={t('alerts.send.noReceiverHint')}
    />
  );
}

/** Says that a later change to a sent alert, its need or its end, is still on this device. */
export function QueuedChangeNotice({ endpoint }: { endpoint: AlertEndpoint }) {
  const { t } = useTranslation();
  const isSyncing = useSyncStatus() === 'synced';
  if (useAlertCommand(endpoint)?.errorCode !== null || isSyncing) return null;
  return (
    <Notice
      icon={WifiOff}
      title={t(`alerts.send.queued.${endpoint}`)}
      text={t('alerts.send.queued.hint')}
    />
  );
}

function DeliveryRow({ name, isReachable, seenAt, response, respondedAt }: AlertDelivery) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const answer = response && t(`alerts.responses.${response}`);
  useAnnouncement(answer ? `${name}: ${answer}` : undefined);

  if (answer && respondedAt !== null) {
    return (
      <ListRow
        icon={MessageCircle}
        title={name}
        detail={joinDetails(answer, formatInstant(respondedAt))}
      />
    );
  }
  if (seenAt !== null) {
    return (
      <ListRow
        icon={Eye}
        title={name}
        detail={joinDetails(t('alerts.states.seen'), formatInstant(seenAt))}
      />
    );
  }
  return (
    <ListRow
      icon={Check}
      title={name}
      detail={t(isReachable ? 'alerts.states.sent' : 'alerts.states.sentUnreachable')}
    />
  );
}

type Receiver = Pick<AlertDelivery, 'caregiverId' | 'name'>;

function sortByName<Item extends Receiver>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.name.localeCompare(second.name));
}

export function DeliveryList({
  deliveries,
  receivers,
}: {
  deliveries: OwnAlert['deliveries'];
  receivers: Receiver[];
}) {
  const { t } = useTranslation();
  return (
    <List>
      {deliveries
        ? sortByName(deliveries).map((delivery) => (
            <DeliveryRow key={delivery.caregiverId} {...delivery} />
          ))
        : sortByName(receivers).map(({ caregiverId, name }) => (
            <ListRow
              key={caregiverId}
              icon={Clock}
              title={name}
              detail={t('alerts.states.notSent')}
            />
          ))}
    </List>
  );
}
