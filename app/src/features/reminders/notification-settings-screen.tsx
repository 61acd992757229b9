import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { Section } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { ReachNotice } from '../alerts/reach-notice';
import { NotificationToggle } from './notification-toggle';
import { PermissionNotice } from './permission-notice';
import { AndroidDeliveryHelp, ReminderSettings } from './reminder-settings';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const hasAccount = useViewer().subject.kind === 'own';
  return (
    <Screen title={t('reminders.settings.title')}>
      <PermissionNotice title={t('reminders.permission.title')} />
      <ReminderSettings />
      <AndroidDeliveryHelp />
      {hasAccount && (
        <Section title={t('reminders.settings.circle')}>
          <ReachNotice />
          <List>
            <NotificationToggle name="alertsOn" />
            <NotificationToggle name="pushOn" />
            <NotificationToggle name="emailOn" />
          </List>
        </Section>
      )}
    </Screen>
  );
}
