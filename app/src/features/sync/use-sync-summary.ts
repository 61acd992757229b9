import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import {
  usePullProgress,
  useSyncStatus,
  useUnreadableRecords,
  useUnsentRecords,
} from '../../data/sync/use-sync-state';

/** The sync state in one sentence. `isSettled` means that there is nothing to tell the user. */
export function useSyncSummary(): { text: string; isSettled: boolean } {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const progress = usePullProgress();
  const unsent = getReadValue(useUnsentRecords()) ?? [];
  const unreadableCount = useUnreadableRecords().length;
  const rejectedCount = unsent.filter(({ syncState }) => syncState !== 'pending').length;

  if (progress !== null) {
    return { text: t('sync.receiving', { percent: Math.floor(progress * 100) }), isSettled: false };
  }
  if (unreadableCount > 0 && (status === 'synced' || status === 'offline')) {
    return { text: t('sync.unreadableCount', { count: unreadableCount }), isSettled: false };
  }
  if (status === 'synced' && rejectedCount > 0) {
    return { text: t('sync.rejectedCount', { count: rejectedCount }), isSettled: false };
  }
  const isSettled = status === 'synced' || status === 'starting';
  const waiting =
    !isSettled && unsent.length > 0 ? ` ${t('sync.waitingCount', { count: unsent.length })}` : '';
  return { text: t(`sync.status.${status}`) + waiting, isSettled };
}
