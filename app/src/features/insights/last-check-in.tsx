import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';
import { joinDetails } from '../../i18n/join-details';
import { ListRow } from '../../ui/list';
import { describeEmotion } from '../emotions/describe-entry';
import { EMOTION_PICTURES } from '../emotions/emotion-pictures';
import { Picture } from '../pictures/picture';
import { DashboardRow } from './dashboard-row';
import { useFormatInstant } from '../../i18n/use-format-instant';

export function LastCheckIn() {
  const { t } = useTranslation();
  const { basePath } = useSubject();
  const formatInstant = useFormatInstant();
  const read = useRecords('emotionEntry', { order: 'desc', limit: 1 });
  return (
    <DashboardRow title={t('insights.dashboard.emotions')} read={read}>
      {([entry]) => (
        <ListRow
          title={t('insights.dashboard.lastCheckIn')}
          detail={
            entry
              ? joinDetails(describeEmotion(entry, t), formatInstant(entry.at))
              : t('insights.dashboard.noCheckIn')
          }
          leading={
            <Picture
              picture={entry ? EMOTION_PICTURES[entry.emotion] : 'thought-balloon'}
              size={32}
            />
          }
          onPress={() => router.push(`${basePath}/emotions`)}
        />
      )}
    </DashboardRow>
  );
}
