import BellOff from '@lucide/icons/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useWorkspace } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { permissionValue, requestPermission } from './notification-permission';

/** Shown while the system blocks notifications, with the action that allows them. */
export function PermissionNotice({ title }: { title: string }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const device = useDevice();
  const { openSettings } = device.notifications;
  const [permission] = useLocalValue(permissionValue);
  if (permission === null || permission === 'granted') return null;

  if (permission === 'undetermined') {
    return (
      <Notice icon={BellOff} title={title} text={t('reminders.permission.undetermined')}>
        <Button
          size="small"
          label={t('reminders.permission.allow')}
          onPress={() => requestPermission(workspace, device)}
        />
      </Notice>
    );
  }
  if (openSettings) {
    return (
      <Notice icon={BellOff} title={title} text={t('reminders.permission.denied')}>
        <Button
          size="small"
          label={t('reminders.permission.openSettings')}
          onPress={() => openSettings('notifications')}
        />
      </Notice>
    );
  }
  if (permission === 'unsupported') {
    return <Notice icon={BellOff} title={title} text={t('reminders.permission.unsupported')} />;
  }
  return (
    <Notice icon={BellOff} title={title} text={t('reminders.permission.deniedInBrowser')}>
      <Button
        size="small"
        label={t('reminders.permission.checkAgain')}
        onPress={() => requestPermission(workspace, device)}
      />
    </Notice>
  );
}
