import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRecord } from '../../data/queries/use-records';
import { EmptyState } from '../../ui/empty-state';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { CheckInEditor } from './check-in-editor';

function StoredCheckIn({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const read = useRecord('emotionEntry', entryId);
  const entry = getReadValue(read);
  if (entry) return <CheckInEditor entry={entry} />;
  return (
    <Screen title={t('emotions.checkIn.editTitle')}>
      <ReadView read={read}>
        {() => (
          <EmptyState
            title={t('emotions.checkIn.missingTitle')}
            text={t('emotions.checkIn.missingText')}
          />
        )}
      </ReadView>
    </Screen>
  );
}

export function CheckInScreen() {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  return entryId ? <StoredCheckIn entryId={entryId} /> : <CheckInEditor entry={null} />;
}
