import { loadWeekAhead, type UpcomingDay } from '@steady/domain/routines/week-ahead';
import { router, useLocalSearchParams } from 'expo-router';
import Clock from '@lucide/icons/icons/clock';
import Plus from '@lucide/icons/icons/plus';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordQuery } from '../../../data/queries/use-records';
import { useZones } from '../../../data/subject/subject-provider';
import { useSubjectDay } from '../../../data/subject/use-now';
import { useViewer } from '../../../data/subject/viewer';
import { useFormatter } from '../../../i18n/use-formatter';
import { SegmentedTabs } from '../../../ui/fields/segmented-tabs';
import { Column } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list';
import { Notice } from '../../../ui/notice';
import { ReadView } from '../../../ui/read-view';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { AdjustDaySheet } from '../adjust/adjust-day-sheet';
import { listDayEntries, summarizeDay } from './describe-day';
import { EntryRow } from './entry-row';

function useDayDescription(day: UpcomingDay) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { zone } = useSubjectDay();
  const { hiddenFeatures } = useViewer().preferences;
  const appointments = hiddenFeatures.includes('health') ? [] : day.appointments;
  const entries = listDayEntries({ ...day, appointments }, zone, t, formatter);
  const summary = summarizeDay(entries, day.hasClockChange, t);
  return { title: formatter.formatDate(day.date), summary, entries };
}

function DayDetail({ day }: { day: UpcomingDay }) {
  const { t } = useTranslation();
  const { title, summary, entries } = useDayDescription(day);
  const [isAdjusting, setIsAdjusting] = useState(false);
  return (
    <>
      <Column gap={0}>
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
        <Text variant="secondary">{summary}</Text>
      </Column>
      {day.hasClockChange && (
        <Notice
          icon={Clock}
          title={t('today.ahead.clockChange')}
          text={t('today.ahead.clockChangeText')}
        />
      )}
      {entries.length > 0 && (
        <List>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </List>
      )}
      <List>
        <ListRow
          icon={Plus}
          title={t('today.task.add')}
          onPress={() => router.push(`/tasks/new?date=${day.date}`)}
        />
        <ListRow
          icon={SlidersHorizontal}
          title={t('today.adjust.otherDayTitle')}
          onPress={() => setIsAdjusting(true)}
        />
      </List>
      {isAdjusting && <AdjustDaySheet date={day.date} onClose={() => setIsAdjusting(false)} />}
    </>
  );
}

/** A day in the week view: only what differs from usual. */
function DaySummary({ day }: { day: UpcomingDay }) {
  const { t } = useTranslation();
  const { title, summary, entries } = useDayDescription(day);
  return (
    <List>
      <ListRow
        title={title}
        detail={summary}
        onPress={() => router.push(`/ahead?date=${day.date}`)}
      />
      {day.hasClockChange && <ListRow icon={Clock} title={t('today.ahead.clockChange')} />}
      {entries.map((entry) => entry.note !== null && <EntryRow key={entry.id} entry={entry} />)}
    </List>
  );
}

/** Tomorrow and the week, or with `?date=` one day of that week. */
export function AheadScreen() {
  const { t } = useTranslation();
  const { date } = useLocalSearchParams<{ date?: string }>();
  const { today } = useSubjectDay();
  const zones = useZones();
  const [view, setView] = useState<'tomorrow' | 'week'>('tomorrow');
  const read = useRecordQuery(['weekAhead', today, zones], (reader) =>
    loadWeekAhead(reader, zones, today),
  );

  return (
    <Screen title={t('today.ahead.title')}>
      {!date && (
        <SegmentedTabs
          label={t('today.ahead.title')}
          options={[
            { value: 'tomorrow', label: t('common.tomorrow') },
            { value: 'week', label: t('today.ahead.week') },
          ]}
          value={view}
          onChange={setView}
        />
      )}
      <ReadView read={read}>
        {(days) => {
          if (view === 'week') return days.map((day) => <DaySummary key={day.date} day={day} />);
          const selectedDay = days.find((day) => day.date === date) ?? days[0];
          return selectedDay && <DayDetail day={selectedDay} />;
        }}
      </ReadView>
    </Screen>
  );
}
