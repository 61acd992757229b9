import { computeAdherence } from '@steady/domain/health/adherence';
import type { DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { useTranslation } from 'react-i18next';
import { useSubjectTime } from '../../../data/subject/use-now';
import { useViewer } from '../../../data/subject/viewer';
import { Panel, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme/theme';
import { describeAdherence } from '../describe-medication';

export const ADHERENCE_DAY_COUNT = 30;

/** `doses` must cover the last `ADHERENCE_DAY_COUNT` days. */
export function AdherenceTiles({ doses }: { doses: DoseOccurrence[] }) {
  const { t } = useTranslation();
  const { now, today } = useSubjectTime();
  const { showPercentages } = useViewer().preferences;
  const { textScale } = useTheme();

  return (
    <Row wrap style={{ alignItems: 'stretch' }}>
      {[7, ADHERENCE_DAY_COUNT].map((dayCount) => {
        const { firstDate } = getPeriodEndingOn(today, dayCount);
        const periodDoses = doses.filter(({ date }) => date >= firstDate && date <= today);
        const score = computeAdherence(periodDoses, now);
        const title = t('health.adherence.lastDays', { count: dayCount });
        return (
          <Panel
            key={dayCount}
            gap={0}
            role="group"
            aria-label={title}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale }}
          >
            <Text variant="label">{title}</Text>
            {showPercentages && (
              <Text variant="title">
                {score.percent === null ? '—' : t('insights.percent', { percent: score.percent })}
              </Text>
            )}
            <Text variant="secondary">{describeAdherence(score, t)}</Text>
          </Panel>
        );
      })}
    </Row>
  );
}
