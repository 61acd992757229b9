import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useSubjectDay } from '../../data/subject/use-now';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { permissionValue } from './notification-permission';
import { NotificationToggle } from './notification-toggle';
import { reminderStatusValue } from './reminder-status';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { zone } = useSubjectDay();
  const { notifications, system } = useDevice();
  const { sound } = useViewer().preferences;
  const [permission] = useLocalValue(permissionValue);
  const [{ renewAt }] = useLocalValue(reminderStatusValue);

  const showTestReminder = () =>
    notifications.show({
      id: system.createId(),
      title: t('reminders.text.testTitle'),
      body: t('reminders.text.testBody'),
      channel: sound ? 'reminders' : 'quietReminders',
      isTimeSensitive: false,
      payload: {},
    });

  return (
    <Section title={t('reminders.settings.reminders')}>
      <List>
        <NotificationToggle name="medicationNamesInReminders" />
        <NotificationToggle name="remindAtRoutineStartOnly" />
      </List>
      {notifications.platform === 'web' && (
        <Text variant="secondary">{t('reminders.settings.browserLimit')}</Text>
      )}
      {renewAt !== null && (
        <Text variant="secondary">
          {t('reminders.settings.renewBy', { time: formatDateTime(renewAt, zone, 'long') })}
        </Text>
      )}
      {permission === 'granted' && (
        <Button label={t('reminders.settings.showTest')} onPress={showTestReminder} />
      )}
    </Section>
  );
}

export function AndroidDeliveryHelp() {
  const { t } = useTranslation();
  const { deliverySettings, openSettings } = useDevice().notifications;
  if (deliverySettings.length === 0) return null;
  return (
    <Section title={t('reminders.android.title')}>
      <List>
        {deliverySettings.map((page) => (
          <ListRow
            key={page}
            title={t(`reminders.android.${page}`)}
            detail={t(`reminders.android.${page}Hint`)}
            onPress={() => openSettings?.(page)}
          />
        ))}
      </List>
    </Section>
  );
}
