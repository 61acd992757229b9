import type { ReceivedAlert } from '@steady/domain/alerts/alert';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { joinDetails } from '../../i18n/join-details';
import { Button } from '../../ui/button';
import { Column, Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { PermissionNotice } from '../reminders/permission-notice';
import { ReachNotice } from './reach-notice';
import { useFormatInstant } from '../../i18n/use-format-instant';
import { useOpenAlerts } from './use-open-alerts';

function OpenAlertPanel({ id, ownerName: name, need, pressedAt, response }: ReceivedAlert) {
  const { t } = useTranslation();
  const time = useFormatInstant()(pressedAt);
  const label = t(response ? 'alerts.received.open' : 'alerts.received.answer');
  const title = t('alerts.received.title', { name });
  useAnnouncement(response ? undefined : title);
  return (
    <Panel tone="helpTint">
      <Column gap={0} role="status">
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
        <Text variant="secondary">{joinDetails(need && t(`alerts.needs.${need}`), time)}</Text>
        {response && (
          <Text variant="secondary">
            {t('alerts.received.answered', { answer: t(`alerts.responses.${response}`) })}
          </Text>
        )}
      </Column>
      <Button
        variant={response ? 'secondary' : 'primary'}
        label={label}
        spokenLabel={`${label}: ${name}`}
        onPress={() => router.push(`/alerts/${id}`)}
      />
    </Panel>
  );
}

/** The top of Circle: the open alerts, then whatever would keep the next one from arriving. */
export function OpenAlerts() {
  const { t } = useTranslation();
  const alerts = useOpenAlerts();
  const people = getReadValue(useRemoteQuery('listLinkedPeople', {}))?.people ?? [];
  return (
    <>
      {alerts.map((alert) => (
        <OpenAlertPanel key={alert.id} {...alert} />
      ))}
      {people.length > 0 && <PermissionNotice title={t('reminders.permission.title')} />}
      <ReachNotice />
    </>
  );
}
