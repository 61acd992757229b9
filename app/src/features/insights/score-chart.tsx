import {
  computeDailyScores,
  scoreOccurrences,
  type ScorableOccurrence,
} from '@steady/domain/insights/schedule-statistics';
import type { Period } from '@steady/domain/time/local-date';
import type { Read } from '../../data/queries/read';
import { useNow } from '../../data/subject/use-now';
import { DayChart } from '../charts/day-chart';
import { FigurePanel, FigureSummary } from '../charts/figure-panel';
import { NoNewsNote } from './no-news-note';
import type { OccurrenceKind } from './use-occurrences';
import { useScoreFormat } from './use-score-format';

interface ScoreChartProps {
  title: string;
  kind: OccurrenceKind;
  period: Period;
  read: Read<ScorableOccurrence[]>;
}

/** Routine completion or medication adherence: pooled over the period, and by day. */
export function ScoreChart({ title, kind, period, read }: ScoreChartProps) {
  const now = useNow();
  const { formatFigure, describeCounts, describeScore, maxLabel } = useScoreFormat(kind);

  function renderChart(occurrences: ScorableOccurrence[]) {
    const total = scoreOccurrences(occurrences, now);
    const days = computeDailyScores(occurrences, period, now).map((score) => ({
      date: score.date,
      value: score.percent,
      label: formatFigure(score),
      description: describeScore(score),
    }));
    return (
      <>
        <FigureSummary figure={formatFigure(total)} text={describeCounts(total)} />
        <NoNewsNote occurrences={occurrences} />
        {total.percent !== null && (
          <DayChart title={title} days={days} maxValue={100} maxLabel={maxLabel} />
        )}
      </>
    );
  }

  return (
    <FigurePanel title={title} read={read}>
      {renderChart}
    </FigurePanel>
  );
}
