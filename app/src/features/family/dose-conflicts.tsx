import type { RecordOf } from '@steady/domain/records/record';
import { addDays } from '@steady/domain/time/local-date';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRecord, useRecords } from '../../data/queries/use-records';
import { useSubjectDay } from '../../data/subject/use-now';
import { joinDetails } from '../../i18n/join-details';
import { useFormatter } from '../../i18n/use-formatter';
import { Column, Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { usePersonName } from '../circle/use-person-name';
import { formatMedicationTitle } from '../health/describe-medication';

/** An offline device can take days to report its mark. */
const RECENT_DAY_COUNT = 7;

type DoseConflict = RecordOf<'doseConflict'>;

/** The conflicts of today and of the `dayCount` days before. */
export function useRecentDoseConflicts(dayCount = RECENT_DAY_COUNT): DoseConflict[] {
  const from = addDays(useSubjectDay().today, -dayCount);
  return getReadValue(useRecords('doseConflict', { from, order: 'desc' })) ?? [];
}

export function DoseConflictPanel({ conflict }: { conflict: DoseConflict }) {
  const { t } = useTranslation();
  const { formatDate, formatInstantTime } = useFormatter();
  const { zone } = useSubjectDay();
  const getPersonName = usePersonName();
  const medication = getReadValue(useRecord('medication', conflict.medicationId));
  return (
    <Panel tone="notice">
      <Column gap={0}>
        <Text variant="strong">{t('family.doseConflict.title')}</Text>
        <Text variant="secondary">
          {joinDetails(medication && formatMedicationTitle(medication), formatDate(conflict.date))}
        </Text>
      </Column>
      <Column gap={0}>
        {conflict.marks.map(({ authorId, status, at }, index) => (
          <Text key={index}>
            {joinDetails(
              getPersonName(authorId),
              t(`health.dose.markedAt.${status}`, { time: formatInstantTime(at, zone) }),
            )}
          </Text>
        ))}
      </Column>
      <Text variant="secondary">{t('family.doseConflict.advice')}</Text>
    </Panel>
  );
}

/** For a linked person, whose conflicts never reach this device's banner. */
export function DoseConflictPanels({ dayCount }: { dayCount?: number }) {
  return useRecentDoseConflicts(dayCount).map((conflict) => (
    <DoseConflictPanel key={conflict.id} conflict={conflict} />
  ));
}
