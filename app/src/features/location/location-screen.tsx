import { RETAINED_DAY_COUNT, SHARED_DAY_COUNT } from '@steady/domain/location/recording-rules';
import { DAY_MS } from '@steady/domain/time/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRecords } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';
import { useNow } from '../../data/subject/use-now';
import { EmptyState } from '../../ui/empty-state';
import { ReadView } from '../../ui/read-view';
import { ListScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PeriodTabs } from '../charts/period-tabs';
import { useLinkedPerson } from '../circle/linked-person-context';
import { DayGroupItem } from '../history/day-group-item';
import { Picture } from '../pictures/picture';
import { DeleteHistoryButton } from './delete-history-button';
import { PointMap } from './point-map';
import { PointRow, PointSheet } from './point-views';
import { RecordingControls } from './recording-controls';
import { useRecordingMode } from './use-recording-mode';

const SHARED_PERIODS = [1, SHARED_DAY_COUNT];
const OWN_PERIODS = [...SHARED_PERIODS, RETAINED_DAY_COUNT];

function OwnControls() {
  const read = useRecordingMode();
  return <ReadView read={read}>{(mode) => <RecordingControls mode={mode} />}</ReadView>;
}

export function LocationScreen() {
  const { t } = useTranslation();
  const { kind } = useSubject();
  const person = useLinkedPerson();
  const now = useNow();
  const [dayCount, setDayCount] = useState(SHARED_DAY_COUNT);
  // The point is looked up on each render, so its sheet closes as soon as it is no longer shared.
  const [openInstant, setOpenInstant] = useState<number | null>(null);
  const read = useRecords('locationPoint', { order: 'desc' });

  const allPoints = getReadValue(read) ?? [];
  const points = allPoints.filter(({ at }) => at >= now - dayCount * DAY_MS);
  const [latestPoint] = points;
  const openPoint = points.find(({ at }) => at === openInstant);
  const isOwn = kind === 'own';

  const renderMap = () =>
    latestPoint ? (
      <PointMap
        key={dayCount}
        isZoomable
        points={points}
        markedPoint={latestPoint}
        height={280}
        onPressPoint={({ at }) => setOpenInstant(at)}
      />
    ) : (
      <EmptyState
        picture={<Picture picture="round-pushpin" size={64} />}
        title={t('location.emptyTitle')}
        text={t(`location.emptyText.${kind}`)}
      />
    );

  return (
    <>
      <ListScreen
        isJoined
        title={t('location.title')}
        subtitle={person?.name}
        list={{
          data: points,
          renderItem: ({ item, index }) => (
            <DayGroupItem items={points} index={index}>
              <PointRow point={item} now={now} onPress={() => setOpenInstant(item.at)} />
            </DayGroupItem>
          ),
        }}
      >
        {isOwn && <OwnControls />}
        {allPoints.length > 0 && (
          <PeriodTabs
            dayCounts={isOwn ? OWN_PERIODS : SHARED_PERIODS}
            value={dayCount}
            onChange={setDayCount}
          />
        )}
        <ReadView read={read}>{renderMap}</ReadView>
        {latestPoint && (
          <Text centered variant="secondary">
            {t('location.pointCount', { count: points.length })}
          </Text>
        )}
        {isOwn && allPoints.length > 0 && <DeleteHistoryButton />}
      </ListScreen>
      {openPoint && <PointSheet point={openPoint} now={now} onClose={() => setOpenInstant(null)} />}
    </>
  );
}
