import { toRecordRange } from '@steady/domain/records/range';
import { getPeriodEndingOn, type Period } from '@steady/domain/time/local-date';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';
import { useSubjectDay } from '../../data/subject/use-now';
import { useViewer } from '../../data/subject/viewer';
import { TwoColumns } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { FigurePanel } from '../charts/figure-panel';
import { DEFAULT_DAY_COUNT, PeriodTabs } from '../charts/period-tabs';
import { useLinkedPerson } from '../circle/linked-person-context';
import { IntensityChart } from '../emotions/intensity-chart';
import { ActivityChart } from './activity-chart';
import { PatternsPanel } from './patterns-panel';
import { ScoreChart } from './score-chart';
import { TriggerChart } from './trigger-chart';
import { useOccurrences, type OccurrenceKind } from './use-occurrences';

function ScheduleInsights({ kind, period }: { kind: OccurrenceKind; period: Period }) {
  const { t } = useTranslation();
  const read = useOccurrences(kind, period);
  return <ScoreChart title={t(`insights.${kind}.title`)} kind={kind} period={period} read={read} />;
}

export function InsightsScreen() {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const period = getPeriodEndingOn(useSubjectDay().today, dayCount);
  const person = useLinkedPerson();
  const { preferences } = useViewer();
  // Hiding a feature simplifies one's own screens, not the view of a person whom one supports.
  const hiddenFeatures = useSubject().kind === 'linked' ? [] : preferences.hiddenFeatures;
  const showsEmotions = !hiddenFeatures.includes('emotions');
  const entriesRead = useRecords('emotionEntry', toRecordRange(period));

  return (
    <Screen width="full" title={t('insights.title')} subtitle={person?.name}>
      <PeriodTabs value={dayCount} onChange={setDayCount} />
      <TwoColumns
        first={
          <>
            <ScheduleInsights kind="steps" period={period} />
            {!hiddenFeatures.includes('health') && (
              <ScheduleInsights kind="doses" period={period} />
            )}
            {showsEmotions && <IntensityChart period={period} read={entriesRead} />}
          </>
        }
        second={
          <>
            {showsEmotions && (
              <>
                <FigurePanel title={t('insights.triggers.title')} read={entriesRead}>
                  {(entries) => <TriggerChart entries={entries} />}
                </FigurePanel>
                <PatternsPanel />
              </>
            )}
            <ActivityChart dayCount={dayCount} />
          </>
        }
      />
    </Screen>
  );
}
