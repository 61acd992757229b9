import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRecord } from '../../data/queries/use-records';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { CheckInEditor } from './check-in-editor';

function StoredCheckIn({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const read = useRecord('emotionEntry', entryId);
  const entry = getReadValue(read);
  if (entry) return <CheckInEditor entry={entry} />;
  return (
    <MissingRecordScreen
      title={t('emotions.checkIn.editTitle')}
      read={read}
      emptyState={{
        title: t('emotions.checkIn.missingTitle'),
        text: t('emotions.checkIn.missingText'),
      }}
    />
  );
}

export function CheckInScreen() {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  return entryId ? <StoredCheckIn entryId={entryId} /> : <CheckInEditor entry={null} />;
}
