import {
  ALERT_RESPONSES,
  type AlertResponse,
  type ReceivedAlert,
} from '@steady/domain/alerts/alert';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { router, useLocalSearchParams } from 'expo-router';
import Check from '@lucide/icons/icons/check';
import Clock from '@lucide/icons/icons/clock';
import { useTranslation } from 'react-i18next';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';
import { Button } from '../../ui/button';
import { Panel, Row, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ReadGate } from '../../ui/read-gate';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TARGET_SIZE, useTheme } from '../../ui/theme/theme';
import { useFormatInstant } from '../../i18n/use-format-instant';
import { WhatHelps } from './what-helps';

const LATE_AFTER_MS = 2 * MINUTE_MS;

function AnswerButtons({ alert }: { alert: ReceivedAlert }) {
  const { t } = useTranslation();
  const { callApi, signals } = useWorkspace();
  const { isLargeText } = useTheme();

  // Never queued: "Coming in 10 minutes" would mislead if it arrived an hour later.
  async function sendAnswer(response: AlertResponse): Promise<void> {
    await callApi('answerAlert', { id: alert.id, response });
    signals.emit({ topic: 'account' });
  }

  return (
    <Section title={t('alerts.received.yourAnswer')}>
      <Row wrap style={{ alignItems: 'stretch' }}>
        {ALERT_RESPONSES.map((response) => (
          <Button
            key={response}
            grow={1}
            size="small"
            variant={response === alert.response ? 'primary' : 'secondary'}
            label={t(`alerts.responses.${response}`)}
            onPress={() => sendAnswer(response)}
            style={{ flexBasis: isLargeText ? '100%' : '40%', minHeight: TARGET_SIZE.large }}
          />
        ))}
      </Row>
      {alert.response && (
        <Notice
          tone="tint"
          icon={Check}
          title={t('alerts.received.answered', { answer: t(`alerts.responses.${alert.response}`) })}
        />
      )}
    </Section>
  );
}

function AlertDetails({ alert }: { alert: ReceivedAlert }) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const { ownerId, ownerName: name, need, pressedAt, receivedAt, resolvedAt } = alert;
  const isOpen = resolvedAt === null;
  return (
    <Screen
      title={t(isOpen ? 'alerts.received.title' : 'alerts.received.resolved', { name })}
      subtitle={t('alerts.pressedAt', { time: formatInstant(pressedAt) })}
    >
      {receivedAt - pressedAt > LATE_AFTER_MS && (
        <Notice
          icon={Clock}
          title={t('alerts.received.late')}
          text={t('alerts.received.lateHint', { time: formatInstant(receivedAt) })}
        />
      )}
      {!isOpen && (
        <Notice
          tone="tint"
          icon={Check}
          title={t('alerts.received.ended', { name })}
          text={formatInstant(resolvedAt)}
        />
      )}
      {isOpen && need && (
        <Panel tone="helpTint" gap={0}>
          <Text variant="label">{t('alerts.received.says', { name })}</Text>
          <Text variant="title">{t(`alerts.needs.${need}`)}</Text>
        </Panel>
      )}
      {isOpen && <AnswerButtons alert={alert} />}
      {isOpen && <WhatHelps ownerId={ownerId} />}
      <Button
        label={t('alerts.received.openPerson', { name })}
        onPress={() => router.push(`/people/${ownerId}`)}
      />
    </Screen>
  );
}

export function AlertScreen() {
  const { t } = useTranslation();
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  const read = useRemoteQuery('readAlert', { id: alertId });
  return (
    <ReadGate title={t('alerts.updates.crisis')} read={read}>
      {(alert) => <AlertDetails alert={alert} />}
    </ReadGate>
  );
}
