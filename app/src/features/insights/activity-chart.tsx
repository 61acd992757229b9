import { loadActivityDays, type ActivityDay } from '@steady/domain/insights/activity-days';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { useTranslation } from 'react-i18next';
import { NotSharedError, type Read } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { useSubjectDay } from '../../data/subject/use-now';
import { Text } from '../../ui/text';
import { DayChart } from '../charts/day-chart';
import { FigurePanel } from '../charts/figure-panel';

const COUNT_NAMES = ['visitCount', 'calmSessionCount', 'messageCount'] as const;

function useActivityDays(dayCount: number): Read<ActivityDay[]> {
  const { callApi } = useWorkspace();
  const { kind, ownerId, viewAs } = useSubject();
  const lastDate = useSubjectDay().today;
  return useRecordQuery(['activityDays', lastDate, dayCount], async (reader) => {
    if (kind !== 'linked') return loadActivityDays(reader, getPeriodEndingOn(lastDate, dayCount));
    const { days } = await callApi('readActivityDays', { ownerId, viewAs, lastDate, dayCount });
    if (!days) throw new NotSharedError('Activity counts are not shared');
    return days;
  });
}

export function ActivityChart({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation();
  const read = useActivityDays(dayCount);
  const title = t('insights.activity.title');

  const describeDays = (days: ActivityDay[]) =>
    COUNT_NAMES.map((name) =>
      t(`insights.activity.${name}`, { count: days.reduce((sum, day) => sum + day[name], 0) }),
    ).join(', ');

  function renderChart(activityDays: ActivityDay[]) {
    const days = activityDays.map((day) => {
      const value = day.visitCount + day.calmSessionCount + day.messageCount;
      return { date: day.date, value, label: String(value), description: describeDays([day]) };
    });
    const maxValue = Math.max(...days.map(({ value }) => value));
    if (maxValue === 0) return <Text>{t('insights.nothingToCount')}</Text>;
    return (
      <>
        <Text variant="secondary">{describeDays(activityDays)}.</Text>
        <DayChart title={title} days={days} maxValue={maxValue} maxLabel={String(maxValue)} />
      </>
    );
  }

  return (
    <FigurePanel title={title} read={read}>
      {renderChart}
    </FigurePanel>
  );
}
