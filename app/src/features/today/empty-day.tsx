import type { TodayAgenda } from '@steady/domain/routines/today';
import { router } from 'expo-router';
import Plus from '@lucide/icons/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../data/sync/use-sync-state';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loading } from '../../ui/read-view';
import { Picture } from '../pictures/picture';

/** Replaces the current item when there is none. */
export function EmptyDay({ agenda, hasRoutines }: { agenda: TodayAgenda; hasRoutines: boolean }) {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus();
  if (!hasRoutines) {
    // On a new device, the routines may not have been pulled yet.
    if (syncStatus === 'starting') return <Loading />;
    return (
      <EmptyState
        picture={<Picture picture="sunrise" size={72} />}
        title={t('routines.emptyTitle')}
        text={t('today.emptyText')}
      >
        <Button
          variant="primary"
          icon={Plus}
          label={t('routines.create')}
          onPress={() => router.push('/routines/new')}
        />
        <Button label={t('today.seeExamples')} onPress={() => router.push('/routines')} />
      </EmptyState>
    );
  }
  if (agenda.pending.length + agenda.untimed.length > 0) return null;
  const hasPastItems = agenda.overdue.length + agenda.finished.length > 0;
  return (
    <EmptyState
      picture={<Picture picture="couch-and-lamp" size={72} />}
      title={t(hasPastItems ? 'today.nothingLeft' : 'today.nothingPlanned')}
      text={t('today.freeTimeText')}
    />
  );
}
