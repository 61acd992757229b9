import {
  getDoseStatus,
  isScheduledDose,
  type DoseOccurrence,
} from '@steady/domain/health/dose-occurrences';
import CalendarCheck from '@lucide/icons/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { useSubjectTime } from '../../../data/subject/use-now';
import { Section } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list';
import { DoseRow } from '../dose-row';
import { useOpenHealthRoute } from '../health-routes';
import { AdherenceTiles } from './adherence-tiles';

/** Today's scheduled doses, and yesterday's that are still due after midnight. */
export function TodayDoses({ doses }: { doses: DoseOccurrence[] }) {
  const { t } = useTranslation();
  const { now, today } = useSubjectTime();
  const todayDoses = doses
    .filter(isScheduledDose)
    .filter((dose) => dose.date === today || getDoseStatus(dose, now) === 'due');
  if (todayDoses.length === 0) return null;
  return (
    <Section title={t('health.dose.today')}>
      <List>
        {todayDoses.map((dose) => (
          <DoseRow key={dose.id} dose={dose} />
        ))}
      </List>
    </Section>
  );
}

/** Adherence, and the link to the history of every medication or only of `medicationId`. */
export function HistorySummary({
  doses,
  medicationId,
}: {
  doses: DoseOccurrence[];
  medicationId?: string;
}) {
  const { t } = useTranslation();
  const openRoute = useOpenHealthRoute();
  return (
    <>
      {doses.some(isScheduledDose) && <AdherenceTiles doses={doses} />}
      <List>
        <ListRow
          icon={CalendarCheck}
          title={t('health.history.title')}
          onPress={() =>
            openRoute(medicationId ? `history?medicationId=${medicationId}` : 'history')
          }
        />
      </List>
    </>
  );
}
