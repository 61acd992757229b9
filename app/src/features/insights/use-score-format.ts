import type { Score } from '@steady/domain/schedule/score';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { joinDetails } from '../../i18n/join-details';
import { NO_VALUE_LABEL } from '../charts/chart-day';
import type { OccurrenceKind } from './use-occurrences';

/** Formats a score. A viewer who has hidden percentages gets the counts alone. */
export function useScoreFormat(kind: OccurrenceKind) {
  const { t } = useTranslation();
  const { showPercentages } = useViewer().preferences;

  function formatFigure({ percent, numerator }: Score): string {
    if (percent === null) return NO_VALUE_LABEL;
    return showPercentages ? t('insights.percent', { percent }) : String(numerator);
  }

  function describeCounts({ numerator, denominator }: Score): string {
    if (denominator === 0) return t('insights.nothingToCount');
    return t(`insights.${kind}.counts`, { numerator, count: denominator });
  }

  function describeScore(score: Score): string {
    const hasPercent = showPercentages && score.percent !== null;
    return joinDetails(hasPercent && formatFigure(score), describeCounts(score));
  }

  const maxLabel = showPercentages ? t('insights.percent', { percent: 100 }) : t('insights.all');
  return { formatFigure, describeCounts, describeScore, maxLabel };
}
