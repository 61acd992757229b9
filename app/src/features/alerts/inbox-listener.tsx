import { router, usePathname } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { Banner } from '../../ui/banner';
import { useOpenAlerts } from './use-open-alerts';
import { watchInbox } from './watch-inbox';

/** Receives messages, and keeps an unanswered alert above every screen, whatever the settings are. */
export function InboxListener() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const device = useDevice();
  const pathname = usePathname();
  const isAccountHolder = useViewer().subject.kind === 'own';
  const alert = useOpenAlerts().find(
    ({ id, response }) => response === null && pathname !== `/alerts/${id}`,
  );
  useEffect(() => watchInbox(workspace, device), [workspace, device]);

  if (!alert || !isAccountHolder) return null;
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
