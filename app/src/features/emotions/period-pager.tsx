import { addDays, type Period } from '@steady/domain/time/local-date';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRecords } from '../../data/queries/use-records';
import { useSubjectDay } from '../../data/subject/use-now';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';

interface PeriodPagerProps {
  period: Period;
  dayCount: number;
  /** Null follows today. */
  onChangeLastDate: (lastDate: string | null) => void;
}

/** Moves to the nearest period that has a check-in, so a long pause takes one tap to cross. */
export function PeriodPager({ period, dayCount, onChangeLastDate }: PeriodPagerProps) {
  const { t } = useTranslation();
  const { today } = useSubjectDay();
  const earlierEntry = getReadValue(
    useRecords('emotionEntry', { before: period.firstDate, order: 'desc', limit: 1 }),
  )?.[0];
  const laterEntry = getReadValue(
    useRecords('emotionEntry', { from: addDays(period.lastDate, 1), limit: 1 }),
  )?.[0];
  const isCurrent = period.lastDate === today;
  if (isCurrent && !earlierEntry) return null;

  const laterLastDate = laterEntry ? addDays(laterEntry.date, dayCount - 1) : today;
  return (
    <Row wrap gap={4}>
      <Button
        grow={1}
        size="small"
        label={t('emotions.history.earlier')}
        disabled={!earlierEntry}
        onPress={() => onChangeLastDate(earlierEntry?.date ?? null)}
      />
      <Button
        grow={1}
        size="small"
        label={t('emotions.history.later')}
        disabled={isCurrent}
        onPress={() => onChangeLastDate(laterLastDate < today ? laterLastDate : null)}
      />
    </Row>
  );
}
