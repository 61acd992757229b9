import { router } from 'expo-router';
import Cloud from '@lucide/icons/icons/cloud';
import CloudOff from '@lucide/icons/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { List, ListRow } from '../../ui/list';
import { useSyncSummary } from './use-sync-summary';

export function SyncRow() {
  const { t } = useTranslation();
  const { text, isSettled } = useSyncSummary();
  return (
    <ListRow
      title={t('sync.title')}
      detail={text}
      icon={isSettled ? Cloud : CloudOff}
      onPress={() => router.push('/sync')}
    />
  );
}

/** Renders nothing while sync is healthy. Put it last on a screen, so that it moves nothing else. */
export function SyncNotice() {
  if (useSyncSummary().isSettled) return null;
  return (
    <List>
      <SyncRow />
    </List>
  );
}
