import { getMedicationState } from '@steady/domain/health/medication-schedule';
import { needsRefill } from '@steady/domain/health/supply';
import PillBottle from '@lucide/icons/icons/pill-bottle';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useCanWrite } from '../../data/subject/use-can-write';
import { useSubjectDay } from '../../data/subject/use-now';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useOpenHealthRoute } from './health-routes';
import { useMedications } from './medications/use-medications';
import { ZoneChangeNotice } from './zone-change-notice';

function RefillNotices() {
  const { t } = useTranslation();
  const { today } = useSubjectDay();
  const openRoute = useOpenHealthRoute();
  const canRefill = useCanWrite('medicationSupply');
  const medications = getReadValue(useMedications()) ?? [];

  return medications.map(
    ({ medication, supply }) =>
      supply &&
      needsRefill(supply) &&
      getMedicationState(medication, today) === 'current' && (
        <Notice
          key={medication.id}
          icon={PillBottle}
          title={t('health.supply.lowTitle', { name: medication.name })}
          text={t('health.supply.remaining', { count: supply.remainingCount })}
        >
          {canRefill && (
            <Button
              size="small"
              label={t('health.supply.refill')}
              spokenLabel={`${t('health.supply.refill')}: ${medication.name}`}
              onPress={() => openRoute(`medications/${medication.id}?action=refill`)}
            />
          )}
        </Notice>
      ),
  );
}

/** A change of time zone with its effect on doses, and each medication that needs a refill. */
export function HealthNotices() {
  return (
    <>
      <ZoneChangeNotice />
      <RefillNotices />
    </>
  );
}
