import { router } from 'expo-router';
import Cloud from '@lucide/icons/icons/cloud';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { useSubjectDay } from '../../data/subject/use-now';
import { requeueRejectedRecords, type UnsentRecord } from '../../data/sync/outbox';
import {
  useSyncStatus,
  useUnreadableRecords,
  useUnsentRecords,
} from '../../data/sync/use-sync-state';
import { joinDetails } from '../../i18n/join-details';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useSyncSummary } from './use-sync-summary';

function RejectedChanges({ unsent }: { unsent: UnsentRecord[] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { zone } = useSubjectDay();
  const rows = unsent.flatMap(({ ownerId, entity, id, updatedAt, syncState, caption }) =>
    syncState === 'pending' ? (
      []
    ) : (
      <ListRow
        key={[ownerId, entity, id].join()}
        title={caption ?? t('sync.unnamedChange')}
        detail={joinDetails(formatDateTime(updatedAt, zone), t(`sync.reasons.${syncState}`))}
      />
    ),
  );
  if (rows.length === 0) return null;
  return (
    <Section title={t('sync.rejectedTitle')}>
      <List>{rows}</List>
    </Section>
  );
}

function UnreadableRecords() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { zone } = useSubjectDay();
  const records = useUnreadableRecords();
  if (records.length === 0) return null;
  return (
    <Section title={t('sync.unreadableTitle')}>
      <List>
        {records.map(({ ownerId, entity, id, updatedAt, caption }) => (
          <ListRow
            key={[ownerId, entity, id].join()}
            title={caption ?? t('sync.unnamedItem')}
            detail={formatDateTime(updatedAt, zone)}
          />
        ))}
      </List>
      <Text variant="secondary">{t('sync.unreadableHint')}</Text>
    </Section>
  );
}

export function SyncScreen() {
  const { t } = useTranslation();
  const { sync, database } = useWorkspace();
  const { text, isSettled } = useSyncSummary();
  const unsent = useUnsentRecords();
  const footer =
    useSyncStatus() === 'sessionExpired' ? (
      <Button
        variant="primary"
        label={t('sync.signInAgain')}
        onPress={() => router.push('/sign-in')}
      />
    ) : (
      <Button
        variant="primary"
        label={t('sync.syncNow')}
        onPress={() => requeueRejectedRecords(database).then(sync.syncNow)}
      />
    );

  return (
    <Screen title={t('sync.title')} footer={footer}>
      <Notice
        icon={Cloud}
        tone={isSettled ? 'tint' : 'notice'}
        title={text}
        text={t('sync.explanation')}
      />
      <UnreadableRecords />
      <ReadView read={unsent}>{(records) => <RejectedChanges unsent={records} />}</ReadView>
    </Screen>
  );
}
