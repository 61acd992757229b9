import { getMedicationState, isAvailableAsNeeded } from '@steady/domain/health/medication-schedule';
import type { MedicationWithSupply } from '@steady/domain/health/medications';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../data/subject/use-can-write';
import { useSubjectDay } from '../../../data/subject/use-now';
import { joinDetails } from '../../../i18n/join-details';
import { useFormatter } from '../../../i18n/use-formatter';
import { EmptyState } from '../../../ui/empty-state';
import { Section } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list';
import { ReadView } from '../../../ui/read-view';
import { Screen } from '../../../ui/screen';
import { useLinkedPerson } from '../../circle/linked-person-context';
import { Picture } from '../../pictures/picture';
import { AddButton } from '../add-button';
import { describeSchedule, formatMedicationTitle } from '../describe-medication';
import { ADHERENCE_DAY_COUNT } from '../doses/adherence-tiles';
import { HistorySummary, TodayDoses } from '../doses/dose-sections';
import { NoNewsNotice } from '../doses/no-news-notice';
import { useDoseHistory } from '../doses/use-dose-history';
import { HealthNotices } from '../health-notices';
import { useOpenHealthRoute } from '../health-routes';
import { AsNeededRow } from './as-needed-row';
import { useMedications } from './use-medications';

function MedicationRow({ medication, supply }: MedicationWithSupply) {
  const { t } = useTranslation();
  const { today } = useSubjectDay();
  const formatter = useFormatter();
  const openRoute = useOpenHealthRoute();
  const state = getMedicationState(medication, today);
  return (
    <ListRow
      title={formatMedicationTitle(medication)}
      detail={joinDetails(
        state !== 'current' && t(`health.medication.state.${state}`),
        describeSchedule(medication, today, t, formatter),
        supply && t('health.supply.remaining', { count: supply.remainingCount }),
      )}
      onPress={() => openRoute(`medications/${medication.id}`)}
    />
  );
}

function MedicationLists({ medications }: { medications: MedicationWithSupply[] }) {
  const { t } = useTranslation();
  const { today } = useSubjectDay();
  const canEdit = useCanWrite('medication');
  const asNeeded = medications.filter(({ medication }) => isAvailableAsNeeded(medication, today));

  if (medications.length === 0) {
    return (
      <EmptyState
        picture={<Picture picture="pill" size={64} />}
        title={t('health.medication.emptyTitle')}
        text={t(canEdit ? 'health.medication.emptyText' : 'health.medication.emptyLinkedText')}
      />
    );
  }
  return (
    <>
      {asNeeded.length > 0 && (
        <Section title={t('health.frequency.asNeeded')}>
          <List>
            {asNeeded.map(({ medication }) => (
              <AsNeededRow key={medication.id} medication={medication} />
            ))}
          </List>
        </Section>
      )}
      <Section title={t('health.medication.listTitle')}>
        <List>
          {medications.map((item) => (
            <MedicationRow key={item.medication.id} {...item} />
          ))}
        </List>
      </Section>
    </>
  );
}

export function MedicationsTab({ tabs }: { tabs: ReactNode }) {
  const { t } = useTranslation();
  const linkedPerson = useLinkedPerson();
  const { today } = useSubjectDay();
  const canEdit = useCanWrite('medication');
  const medicationsRead = useMedications();
  const dosesRead = useDoseHistory(getPeriodEndingOn(today, ADHERENCE_DAY_COUNT));

  return (
    <Screen
      title={t('health.title')}
      subtitle={linkedPerson?.name}
      footer={canEdit && <AddButton label={t('health.medication.add')} path="edit-medication" />}
    >
      {tabs}
      <ReadView read={dosesRead}>
        {(doses) => (
          <>
            <HealthNotices />
            <NoNewsNotice doses={doses} />
            <TodayDoses doses={doses} />
            <ReadView read={medicationsRead}>
              {(medications) => <MedicationLists medications={medications} />}
            </ReadView>
            <HistorySummary doses={doses} />
          </>
        )}
      </ReadView>
    </Screen>
  );
}
