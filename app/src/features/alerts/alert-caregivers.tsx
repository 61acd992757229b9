import { ALERT_NEEDS, ALERT_OPEN_DURATION_MS, type AlertNeed } from '@steady/domain/alerts/alert';
import { router } from 'expo-router';
import Bell from '@lucide/icons/icons/bell';
import BellOff from '@lucide/icons/icons/bell-off';
import ThumbsUp from '@lucide/icons/icons/thumbs-up';
import X from '@lucide/icons/icons/x';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { getReadValue } from '../../data/queries/read';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/fields/choice-field';
import { Column, Row } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useCaregiverLinks } from '../circle/use-caregiver-links';
import { useProfileIds } from '../family/use-person';
import { HiddenInSimpleMode } from '../simple-mode/hidden-in-simple-mode';
import { AlertStatus, DeliveryList, QueuedChangeNotice } from './alert-status';
import { endAlert, getOwnAlertValue, sendAlert, type OwnAlert } from './own-alert';

function NoReceiverNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="surface"
      icon={BellOff}
      title={t('alerts.send.noReceiver')}
      text={t('alerts.send.noReceiverHint')}
    >
      <HiddenInSimpleMode>
        <Button
          size="small"
          label={t('alerts.send.openCircle')}
          onPress={() => router.push('/circle')}
        />
      </HiddenInSimpleMode>
    </Notice>
  );
}

/** Offline, the stored copy of a sent alert would otherwise outlive the alert. */
function useOwnAlert(ownerId: string): OwnAlert | null {
  const { serverClock } = useWorkspace();
  const [alert] = useLocalValue(getOwnAlertValue(ownerId));
  const hasExpired =
    !!alert?.receivedAt && serverClock.now() - alert.receivedAt > ALERT_OPEN_DURATION_MS;
  return hasExpired ? null : alert;
}

function AlertControls() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { system } = useDevice();
  const showMessage = useShowMessage();
  const { ownerId } = useSubject();
  const hasGuardian = useProfileIds().includes(ownerId);
  const alert = useOwnAlert(ownerId);
  // Undefined while the links are unknown. The button shows then too.
  const receivers = getReadValue(useCaregiverLinks())?.filter(
    ({ status, isGuardian, permissions }) =>
      status === 'active' && (isGuardian || permissions.includes('crisisAlerts')),
  );

  function sendNewAlert(): Promise<void> {
    showMessage(null);
    const pressedAt = workspace.serverClock.now();
    const need = alert?.need ?? null;
    return sendAlert(workspace, {
      id: system.createId(),
      ownerId,
      need,
      pressedAt,
      receivedAt: null,
      deliveries: null,
    });
  }

  if (!alert) {
    // A profile always has a guardian, even before this device has synced the link.
    if (receivers?.length === 0 && !hasGuardian) return <NoReceiverNotice />;
    return (
      <Column gap={4}>
        <Button
          size="large"
          variant="calm"
          icon={Bell}
          label={t('alerts.send.button')}
          onPress={sendNewAlert}
        />
        {!!receivers?.length && (
          <Text centered variant="secondary">
            {t('alerts.send.receivers', {
              names: receivers
                .map(({ name }) => name)
                .sort()
                .join(', '),
            })}
          </Text>
        )}
      </Column>
    );
  }

  const isSent = alert.deliveries !== null;
  return (
    <Column>
      <AlertStatus alert={alert} />
      <DeliveryList deliveries={alert.deliveries} receivers={receivers ?? []} />
      <ChoiceField<AlertNeed | null>
        label={t('alerts.send.need')}
        options={ALERT_NEEDS.map((need) => ({ value: need, label: t(`alerts.needs.${need}`) }))}
        value={alert.need}
        onChange={(need) => sendAlert(workspace, { ...alert, need })}
      />
      {isSent && <QueuedChangeNotice endpoint="sendAlert" />}
      <Row wrap>
        <Button
          grow={1}
          size="large"
          icon={isSent ? ThumbsUp : X}
          label={t(isSent ? 'alerts.send.resolve' : 'alerts.send.cancel')}
          onPress={() => endAlert(workspace, alert)}
        />
        {isSent && (
          <Button
            grow={1}
            size="large"
            icon={Bell}
            label={t('alerts.send.again')}
            onPress={sendNewAlert}
          />
        )}
      </Row>
    </Column>
  );
}

/** The Crisis screen's alert button, replaced by the alert's state while one is open. */
export function AlertCaregivers() {
  if (!useWorkspace().account) return null;
  return (
    <>
      <AlertControls />
      <QueuedChangeNotice endpoint="resolveAlert" />
    </>
  );
}
