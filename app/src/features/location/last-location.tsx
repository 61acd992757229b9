import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecords } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';
import { useNow } from '../../data/subject/use-now';
import { joinDetails } from '../../i18n/join-details';
import { ListRow } from '../../ui/list';
import { DashboardRow } from '../insights/dashboard-row';
import { useFormatInstant } from '../../i18n/use-format-instant';
import { Picture } from '../pictures/picture';
import { describePoint } from './describe-point';
import { PointMap } from './point-map';

export function LastLocation() {
  const { t } = useTranslation();
  const { basePath } = useSubject();
  const now = useNow();
  const formatInstant = useFormatInstant();
  const read = useRecords('locationPoint', { order: 'desc', limit: 1 });
  return (
    <DashboardRow title={t('location.section')} read={read}>
      {([point]) => (
        <View style={point && { paddingBottom: 16 }}>
          <ListRow
            title={t('location.lastKnown')}
            detail={
              point
                ? joinDetails(formatInstant(point.at), describePoint(point, now, t))
                : t('location.noRecentPoint')
            }
            leading={<Picture picture="round-pushpin" size={32} />}
            onPress={() => router.push(`${basePath}/location`)}
          />
          {point && <PointMap points={[point]} markedPoint={point} height={160} />}
        </View>
      )}
    </DashboardRow>
  );
}
