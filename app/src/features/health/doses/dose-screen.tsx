import type { DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { mapRead } from '../../../data/queries/read';
import { useNow, useSubjectDay } from '../../../data/subject/use-now';
import { joinDetails } from '../../../i18n/join-details';
import { useFormatter } from '../../../i18n/use-formatter';
import { Panel } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useLinkedPerson } from '../../circle/linked-person-context';
import { Picture } from '../../pictures/picture';
import { RecordGate } from '../record-gate';
import { useDayFormatter } from '../use-day-formatter';
import { useDoseStatusText } from '../use-dose-status-text';
import { DoseActions } from './dose-actions';
import { NoNewsNotice } from './no-news-notice';
import { useDoseHistory } from './use-dose-history';

function DoseDetails({ dose }: { dose: DoseOccurrence }) {
  const { t } = useTranslation();
  const { formatDay } = useDayFormatter();
  const { formatInstantTime } = useFormatter();
  const statusText = useDoseStatusText(dose, useNow());
  const linkedPerson = useLinkedPerson();
  const { medication } = dose;
  const dueText = `${formatDay(dose.date)}, ${formatInstantTime(dose.dueAt, dose.zone)}`;

  return (
    <Screen title={medication.name} subtitle={joinDetails(linkedPerson?.name, dueText)}>
      <Panel gap={8} tone={dose.mark ? 'tint' : 'surface'} style={{ alignItems: 'center' }}>
        <Picture picture={medication.picture ?? 'pill'} size={96} />
        {!!medication.dose && (
          <Text centered variant="heading">
            {medication.dose}
          </Text>
        )}
        {!!medication.instructions && <Text centered>{medication.instructions}</Text>}
        <Text centered variant="strong" role="status">
          {statusText || t('health.dose.status.upcoming')}
        </Text>
      </Panel>
      <NoNewsNotice doses={[dose]} />
      <DoseActions dose={dose} />
    </Screen>
  );
}

export function DoseScreen() {
  const { t } = useTranslation();
  const { today } = useSubjectDay();
  const { doseId, date = today } = useLocalSearchParams<{ doseId: string; date?: string }>();
  const read = mapRead(
    useDoseHistory({ firstDate: date, lastDate: date }),
    (doses) => doses.find(({ id }) => id === doseId) ?? null,
  );
  return (
    <RecordGate title={t('health.dose.title')} read={read}>
      {(dose) => <DoseDetails dose={dose} />}
    </RecordGate>
  );
}
