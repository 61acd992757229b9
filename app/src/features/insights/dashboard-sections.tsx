import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import Lightbulb from '@lucide/icons/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useSubjectDay } from '../../data/subject/use-now';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { LastLocation } from '../location/last-location';
import { LastCheckIn } from './last-check-in';
import { ScoreChart } from './score-chart';
import { TodayTiles } from './today-tiles';
import { useOccurrences } from './use-occurrences';
import { usePatternSentences } from './use-pattern-sentences';

/** The figures of a linked person's dashboard. Each section has its own "Not shared". */
export function DashboardSections() {
  const { t } = useTranslation();
  const { today } = useSubjectDay();
  const week = getPeriodEndingOn(today, 7);
  const steps = useOccurrences('steps', week);
  const doses = useOccurrences('doses', getPeriodEndingOn(today, 1));
  const strongestPattern = getReadValue(usePatternSentences())?.[0];

  return (
    <Column>
      <TodayTiles steps={steps} doses={doses} />
      {steps.status === 'ready' && (
        <ScoreChart title={t('insights.steps.lastWeek')} kind="steps" period={week} read={steps} />
      )}
      {!!strongestPattern && (
        <Notice
          tone="tint"
          icon={Lightbulb}
          title={t('insights.dashboard.pattern')}
          text={strongestPattern}
        />
      )}
      <List>
        <LastCheckIn />
        <LastLocation />
      </List>
    </Column>
  );
}
