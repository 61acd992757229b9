import { router, usePathname } from 'expo-router';
import BellRing from '@lucide/icons/icons/bell-ring';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { Banner } from '../../ui/banner';
import { permissionValue } from '../reminders/notification-permission';
import { MessageBanner } from './message-banner';
import { useOpenAlerts } from './use-open-alerts';
import { watchInbox } from './watch-inbox';

/** An unanswered alert stays above every screen that does not show it, whatever the settings are. */
function AlertBanner() {
  const { t } = useTranslation();
  const pathname = usePathname();
  const { role } = useViewer().preferences;
  const isOnCircle = pathname === '/circle' || (pathname === '/' && role === 'caregiver');
  const alert = useOpenAlerts().find(
    ({ id, response }) => response === null && pathname !== `/alerts/${id}`,
  );
  if (!alert || isOnCircle) return null;
  return (
    <Banner
      icon={BellRing}
      tone="helpTint"
      text={t('alerts.received.title', { name: alert.ownerName })}
      actions={[
        { label: t('alerts.received.open'), onPress: () => router.push(`/alerts/${alert.id}`) },
      ]}
    />
  );
}

export function InboxListener() {
  const workspace = useWorkspace();
  const device = useDevice();
  const isOnHome = usePathname() === '/';
  const { subject, isSimpleMode } = useViewer();
  const [permission] = useLocalValue(permissionValue);
  useEffect(() => watchInbox(workspace, device), [workspace, device]);

  if (subject.kind !== 'own' || isSimpleMode) return null;
  return (
    <>
      <AlertBanner />
      {isOnHome && permission !== null && permission !== 'granted' && <MessageBanner />}
    </>
  );
}
