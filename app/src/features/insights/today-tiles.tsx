import {
  scoreOccurrences,
  type ScorableOccurrence,
} from '@steady/domain/insights/schedule-statistics';
import { useTranslation } from 'react-i18next';
import type { Read } from '../../data/queries/read';
import { useNow, useSubjectDay } from '../../data/subject/use-now';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { NO_VALUE_LABEL } from '../charts/chart-day';
import { FigurePanel } from '../charts/figure-panel';
import { NoNewsNote } from './no-news-note';
import { useFormatInstant } from '../../i18n/use-format-instant';
import { useScoreFormat } from './use-score-format';

interface FigureProps {
  occurrences: ScorableOccurrence[];
}

function StepsFigure({ occurrences }: FigureProps) {
  const { formatFigure, describeCounts } = useScoreFormat('steps');
  const score = scoreOccurrences(occurrences, useNow());
  return (
    <Column gap={0}>
      <Text variant="title">{formatFigure(score)}</Text>
      <Text variant="secondary">{describeCounts(score)}</Text>
      <NoNewsNote occurrences={occurrences} />
    </Column>
  );
}

function DosesFigure({ occurrences }: FigureProps) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const now = useNow();
  const { numerator, denominator } = scoreOccurrences(occurrences, now);
  const nextDose = occurrences.find(({ mark, dueAt }) => !mark && dueAt > now);
  const takenInstants = occurrences.flatMap(({ mark }) =>
    mark?.status === 'taken' ? mark.at : [],
  );

  function describeDoses(): string {
    if (denominator === 0) return t('insights.nothingToCount');
    if (numerator === 0) return t('insights.doses.noneTaken');
    return t('insights.doses.lastTaken', { time: formatInstant(Math.max(...takenInstants)) });
  }

  return (
    <Column gap={0}>
      <Text variant="title">
        {denominator === 0 ? NO_VALUE_LABEL : t('insights.ratio', { numerator, denominator })}
      </Text>
      <Text variant="secondary">{describeDoses()}</Text>
      {nextDose && (
        <Text variant="secondary">
          {t('health.medication.nextDose', { time: formatInstant(nextDose.dueAt) })}
        </Text>
      )}
      <NoNewsNote occurrences={occurrences} />
    </Column>
  );
}

/** Both reads may cover more days than today. */
export function TodayTiles({
  steps,
  doses,
}: Record<'steps' | 'doses', Read<ScorableOccurrence[]>>) {
  const { t } = useTranslation();
  const { today } = useSubjectDay();
  const isToday = ({ date }: ScorableOccurrence) => date === today;
  const tileStyle = { flexGrow: 1, flexShrink: 1, flexBasis: 138 * useTheme().textScale };
  return (
    <Row wrap gap={12} style={{ alignItems: 'stretch' }}>
      <FigurePanel title={t('insights.steps.today')} read={steps} style={tileStyle}>
        {(occurrences) => <StepsFigure occurrences={occurrences.filter(isToday)} />}
      </FigurePanel>
      <FigurePanel title={t('insights.doses.today')} read={doses} style={tileStyle}>
        {(occurrences) => <DosesFigure occurrences={occurrences.filter(isToday)} />}
      </FigurePanel>
    </Row>
  );
}
