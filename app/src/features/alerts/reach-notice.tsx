import { router } from 'expo-router';
import BellOff from '@lucide/icons/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Tells a caregiver that no alert would reach them with the app closed, and offers the fix. */
export function ReachNotice() {
  const { t } = useTranslation();
  const { subject, updatePreferences } = useViewer();
  const problem = getReadValue(
    useRemoteQuery(
      'getAlertReach',
      { ownerId: subject.ownerId },
      { needsPolling: (reach) => !!reach.problem },
    ),
  )?.problem;
  if (!problem) return null;

  const fixes = {
    alertsOff: () => updatePreferences({ alertsOn: true }),
    emailOff: () => updatePreferences({ emailOn: true }),
    emailUnverified: () => router.push('/settings/account'),
  };
  return (
    <Notice icon={BellOff} title={t('alerts.reach.title')} text={t(`alerts.reach.${problem}`)}>
      <Button size="small" label={t(`alerts.reach.${problem}Fix`)} onPress={fixes[problem]} />
    </Notice>
  );
}
