import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { Button } from '../../ui/button';
import { TwoColumns } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { RecentUpdates } from '../alerts/recent-updates';
import { useOpenAlerts } from '../alerts/use-open-alerts';
import { DashboardSections } from '../insights/dashboard-sections';
import { DashboardLinks } from './dashboard-links';
import { useLinkedPerson } from './linked-person-context';
import { UnlinkButton } from './unlink-button';
import { useFormatAge } from './use-format-age';

function OpenAlertNotice() {
  const { t } = useTranslation();
  const { ownerId } = useSubject();
  const alert = useOpenAlerts().find((openAlert) => openAlert.ownerId === ownerId);
  if (!alert) return null;
  return (
    <Notice
      tone="helpTint"
      icon={Bell}
      title={t('alerts.received.title', { name: alert.ownerName })}
    >
      <Button
        size="small"
        label={t('alerts.received.open')}
        onPress={() => router.push(`/alerts/${alert.id}`)}
      />
    </Notice>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation();
  const { viewAs } = useSubject();
  const person = useLinkedPerson();
  const formatAge = useFormatAge();
  if (!person) throw new Error('DashboardScreen must be rendered inside PersonLayout');
  const { name, linkId, lastSyncAt, isGuardian } = person;
  const subtitle =
    lastSyncAt === null ? undefined : t('circle.people.lastNews', { age: formatAge(lastSyncAt) });

  return (
    <Screen width="full" title={name} subtitle={subtitle}>
      {!viewAs && <OpenAlertNotice />}
      <TwoColumns
        first={<DashboardSections />}
        second={
          <>
            <DashboardLinks name={name} />
            <RecentUpdates />
          </>
        }
      />
      {!viewAs && !isGuardian && <UnlinkButton linkId={linkId} name={name} side="asCaregiver" />}
    </Screen>
  );
}
