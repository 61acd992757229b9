import { toRecordRange } from '@steady/domain/records/range';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { router } from 'expo-router';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRecords } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';
import { useCanWrite } from '../../data/subject/use-can-write';
import { useSubjectDay } from '../../data/subject/use-now';
import { joinDetails } from '../../i18n/join-details';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/screen';
import { DEFAULT_DAY_COUNT, PeriodTabs } from '../charts/period-tabs';
import { useLinkedPerson } from '../circle/linked-person-context';
import { DayGroupItem } from '../history/day-group-item';
import { Picture } from '../pictures/picture';
import { EntryRow } from './entry-row';
import { IntensityChart } from './intensity-chart';
import { PeriodPager } from './period-pager';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { basePath } = useSubject();
  const person = useLinkedPerson();
  const { today } = useSubjectDay();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [lastDate, setLastDate] = useState<string | null>(null);
  const period = getPeriodEndingOn(lastDate ?? today, dayCount);
  const read = useRecords('emotionEntry', { ...toRecordRange(period), order: 'desc' });
  const entries = getReadValue(read) ?? [];
  const canEdit = useCanWrite('emotionEntry');
  const dateRange = `${formatDate(period.firstDate, 'short')} – ${formatDate(period.lastDate, 'medium')}`;

  function startCheckIn(): void {
    setLastDate(null);
    router.push(`${basePath}/emotions/check-in`);
  }

  return (
    <ListScreen
      isJoined
      title={t('emotions.history.title')}
      subtitle={joinDetails(person?.name, dateRange)}
      footer={
        canEdit && (
          <Button
            variant="primary"
            icon={Plus}
            label={t('emotions.history.add')}
            onPress={startCheckIn}
          />
        )
      }
      list={{
        data: entries,
        renderItem: ({ item, index }) => (
          <DayGroupItem items={entries} index={index}>
            <EntryRow entry={item} />
          </DayGroupItem>
        ),
      }}
    >
      <PeriodTabs value={dayCount} onChange={setDayCount} />
      {read.status === 'ready' && entries.length === 0 ? (
        <EmptyState
          picture={<Picture picture="thought-balloon" size={64} />}
          title={t('emotions.history.emptyTitle')}
          text={t(canEdit ? 'emotions.history.emptyText' : 'emotions.history.emptyLinkedText')}
        />
      ) : (
        <IntensityChart period={period} read={read} />
      )}
      <PeriodPager period={period} dayCount={dayCount} onChangeLastDate={setLastDate} />
    </ListScreen>
  );
}
