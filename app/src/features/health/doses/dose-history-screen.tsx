import { groupBy } from '@steady/domain/group-by';
import type { DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import { loadMedicationNames } from '@steady/domain/health/medications';
import { addDays, getPeriodEndingOn } from '@steady/domain/time/local-date';
import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../../data/queries/read';
import { useRecordQuery } from '../../../data/queries/use-records';
import { useCanWrite } from '../../../data/subject/use-can-write';
import { useSubjectDay } from '../../../data/subject/use-now';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ChoiceField } from '../../../ui/fields/choice-field';
import { DateField } from '../../../ui/fields/date-field';
import { Column, Row, Section } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { ReadView } from '../../../ui/read-view';
import { Screen } from '../../../ui/screen';
import { useLinkedPerson } from '../../circle/linked-person-context';
import { Picture } from '../../pictures/picture';
import { DoseRow } from '../dose-row';
import { useDayFormatter } from '../use-day-formatter';
import { EraseHistoryButton } from './erase-history-button';
import { useDoseHistory } from './use-dose-history';

const PAGE_DAY_COUNT = 7;

function DosesByDay({ doses }: { doses: DoseOccurrence[] }) {
  const { t } = useTranslation();
  const { formatDay } = useDayFormatter();
  if (doses.length === 0) {
    return (
      <EmptyState
        picture={<Picture picture="pill" size={64} />}
        title={t('health.history.emptyTitle')}
        text={t('health.history.emptyText')}
      />
    );
  }
  return [...groupBy(doses, ({ date }) => date)].reverse().map(([date, dayDoses]) => (
    <Section key={date} title={formatDay(date)}>
      <List>
        {dayDoses.map((dose) => (
          <DoseRow key={dose.id} dose={dose} isInHistory />
        ))}
      </List>
    </Section>
  ));
}

/** Reads one week at a time, so its cost does not grow with the length of the history. */
export function DoseHistoryScreen() {
  const { t } = useTranslation();
  const { today } = useSubjectDay();
  const params = useLocalSearchParams<{ medicationId?: string }>();
  const [medicationId, setMedicationId] = useState(params.medicationId);
  const [pastDate, setPastDate] = useState<string | null>(null);
  const linkedPerson = useLinkedPerson();
  const canErase = useCanWrite('doseHistoryCutoff');

  const lastDate = pastDate ?? today;
  const selectDate = (date: string) => setPastDate(date < today ? date : null);
  const read = useDoseHistory(getPeriodEndingOn(lastDate, PAGE_DAY_COUNT), medicationId);
  const medications = getReadValue(useRecordQuery(['medicationNames'], loadMedicationNames)) ?? [];
  const selectedMedication = medications.find(({ id }) => id === medicationId) ?? null;
  const hasHistory = medicationId ? selectedMedication !== null : medications.length > 0;

  return (
    <Screen title={t('health.history.title')} subtitle={linkedPerson?.name}>
      {medications.length > 1 && (
        <ChoiceField
          label={t('health.medication.title')}
          options={[
            { value: undefined, label: t('health.history.all') },
            ...medications.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={medicationId}
          onChange={setMedicationId}
        />
      )}
      <Column gap={8}>
        <DateField label={t('health.history.weekEnding')} value={lastDate} onChange={selectDate} />
        <Row wrap>
          <Button
            size="small"
            grow={1}
            icon={ChevronLeft}
            label={t('health.history.earlier')}
            onPress={() => selectDate(addDays(lastDate, -PAGE_DAY_COUNT))}
          />
          <Button
            size="small"
            grow={1}
            icon={ChevronRight}
            label={t('health.history.later')}
            disabled={pastDate === null}
            onPress={() => selectDate(addDays(lastDate, PAGE_DAY_COUNT))}
          />
        </Row>
      </Column>
      <ReadView read={read}>{(doses) => <DosesByDay doses={doses} />}</ReadView>
      {canErase && hasHistory && <EraseHistoryButton medication={selectedMedication} />}
    </Screen>
  );
}
