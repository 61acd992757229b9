import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/icon';
import { List, ListRow } from '../../ui/list';
import { useSyncSummary } from './use-sync-summary';

export function SyncRow() {
  const { t } = useTranslation();
  const { text, isSettled } = useSyncSummary();
  return (
    <ListRow
      title={t('sync.title')}
      detail={text}
      leading={<Icon glyph={isSettled ? Cloud : CloudOff} color="primary" size={24} />}
      onPress={() => router.push('/sync')}
    />
  );
}

/** Shows nothing while all is well. Put it last on a screen, so that it moves nothing else. */
export function SyncNotice() {
  if (useSyncSummary().isSettled) return null;
  return (
    <List>
      <SyncRow />
    </List>
  );
}
