import { getMedicationState, isAvailableAsNeeded } from '@steady/domain/health/medication-schedule';
import type { MedicationWithSupply } from '@steady/domain/health/medications';
import { buildRecountEdit } from '@steady/domain/health/supply';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { useLocalSearchParams } from 'expo-router';
import Pause from '@lucide/icons/icons/pause';
import Pencil from '@lucide/icons/icons/pencil';
import Play from '@lucide/icons/icons/play';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../../data/subject/subject';
import { useCanWrite } from '../../../data/subject/use-can-write';
import { useSubjectDay } from '../../../data/subject/use-now';
import { joinDetails } from '../../../i18n/join-details';
import { useFormatter } from '../../../i18n/use-formatter';
import { Button } from '../../../ui/button';
import { DeleteButton } from '../../../ui/delete-button';
import { Column } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list';
import { useShowMessage } from '../../../ui/messages';
import { navigateBack } from '../../../ui/navigation';
import { Notice } from '../../../ui/notice';
import { ReadView } from '../../../ui/read-view';
import { Screen } from '../../../ui/screen';
import { useLinkedPerson } from '../../circle/linked-person-context';
import { Picture } from '../../pictures/picture';
import { describeSchedule } from '../describe-medication';
import { ADHERENCE_DAY_COUNT } from '../doses/adherence-tiles';
import { HistorySummary, TodayDoses } from '../doses/dose-sections';
import { NoNewsNotice } from '../doses/no-news-notice';
import { useDoseHistory } from '../doses/use-dose-history';
import { useOpenHealthRoute } from '../health-routes';
import { RecordGate } from '../record-gate';
import { AsNeededRow } from './as-needed-row';
import { SupplySection } from './supply-section';
import { useMedication } from './use-medications';

function MedicationActions({ medication, supply }: MedicationWithSupply) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const showMessage = useShowMessage();
  const { id, name, active } = medication;

  async function deleteMedication(): Promise<void> {
    await writeEdits([
      { entity: 'medication', id, data: null },
      { entity: 'medicationSupply', id, data: null },
    ]);
    const supplyEdits = supply
      ? [buildRecountEdit(supply, supply.unitCount, supply.countedAt)]
      : [];
    showMessage({
      text: t('health.medication.deleted', { name }),
      onUndo: () => writeEdits([{ entity: 'medication', id, data: medication }, ...supplyEdits]),
    });
    navigateBack();
  }

  return (
    <Column gap={8}>
      <Button
        icon={active ? Pause : Play}
        label={t(active ? 'health.medication.pause' : 'health.medication.resume')}
        onPress={() =>
          writeEdits([{ entity: 'medication', id, data: { ...medication, active: !active } }])
        }
      />
      <DeleteButton label={t('health.medication.delete')} onPress={deleteMedication} />
    </Column>
  );
}

function MedicationDetails({ medication, supply }: MedicationWithSupply) {
  const { t } = useTranslation();
  const { today } = useSubjectDay();
  const formatter = useFormatter();
  const linkedPerson = useLinkedPerson();
  const openRoute = useOpenHealthRoute();
  const canEdit = useCanWrite('medication');
  const dosesRead = useDoseHistory(getPeriodEndingOn(today, ADHERENCE_DAY_COUNT), medication.id);
  const state = getMedicationState(medication, today);

  return (
    <Screen
      title={medication.name}
      subtitle={joinDetails(linkedPerson?.name, medication.dose)}
      footer={
        canEdit && (
          <Button
            variant="primary"
            icon={Pencil}
            label={t('health.medication.edit')}
            onPress={() => openRoute(`edit-medication?medicationId=${medication.id}`)}
          />
        )
      }
    >
      {state !== 'current' && (
        <Notice
          title={t(`health.medication.state.${state}`)}
          text={t('health.medication.inactiveText')}
        />
      )}
      <List>
        <ListRow
          leading={<Picture picture="alarm-clock" size={40} />}
          title={describeSchedule(medication, today, t, formatter)}
          detail={medication.instructions}
        />
        {isAvailableAsNeeded(medication, today) && <AsNeededRow medication={medication} />}
      </List>
      <ReadView read={dosesRead}>
        {(doses) => (
          <>
            <NoNewsNotice doses={doses} />
            <TodayDoses doses={doses} />
            {supply && <SupplySection supply={supply} />}
            <HistorySummary doses={doses} medicationId={medication.id} />
            {canEdit && <MedicationActions medication={medication} supply={supply} />}
          </>
        )}
      </ReadView>
    </Screen>
  );
}

export function MedicationScreen() {
  const { t } = useTranslation();
  const { medicationId } = useLocalSearchParams<{ medicationId: string }>();
  return (
    <RecordGate title={t('health.medication.title')} read={useMedication(medicationId)}>
      {(stored) => <MedicationDetails {...stored} />}
    </RecordGate>
  );
}
