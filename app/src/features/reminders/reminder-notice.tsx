import AlarmClock from '@lucide/icons/icons/alarm-clock';
import BellOff from '@lucide/icons/icons/bell-off';
import { useTranslation } from 'react-i18next';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { permissionValue } from './notification-permission';
import { PermissionNotice } from './permission-notice';
import { reminderStatusValue } from './reminder-status';

const hasSeenExactAlarmsValue: LocalValue<boolean> = {
  key: 'hasSeenExactAlarms',
  defaultValue: false,
};

/** No call reports whether exact alarms are allowed, so Android users are asked once. */
function ExactAlarmsNotice() {
  const { t } = useTranslation();
  const { deliverySettings, openSettings } = useDevice().notifications;
  const [hasSeen, setHasSeen] = useLocalValue(hasSeenExactAlarmsValue);
  if (!deliverySettings.includes('exactAlarms') || hasSeen) return null;

  async function openAlarmSettings(): Promise<void> {
    await openSettings?.('exactAlarms');
    setHasSeen(true);
  }
  return (
    <Notice
      icon={AlarmClock}
      title={t('reminders.android.title')}
      text={t('reminders.android.exactAlarmsHint')}
    >
      <Button size="small" label={t('reminders.android.exactAlarms')} onPress={openAlarmSettings} />
      <Button
        size="small"
        variant="plain"
        label={t('reminders.android.notNow')}
        onPress={() => setHasSeen(true)}
      />
    </Notice>
  );
}

/** Today's notice about anything that keeps reminders from arriving. */
export function ReminderNotice() {
  const { t } = useTranslation();
  const [permission] = useLocalValue(permissionValue);
  const [{ hasReminders, hasFailed }] = useLocalValue(reminderStatusValue);

  if (permission !== 'granted') {
    const isRelevant = hasReminders || permission === 'denied';
    return isRelevant && <PermissionNotice title={t('reminders.off')} />;
  }
  if (hasFailed)
    return <Notice icon={BellOff} title={t('reminders.failed')} text={t('reminders.failedHint')} />;
  return hasReminders && <ExactAlarmsNotice />;
}
