import type { DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { joinDetails } from '../../i18n/join-details';
import { useFormatter } from '../../i18n/use-formatter';
import { Button, type ButtonProps } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { formatMedicationTitle } from './describe-medication';
import { useDoseActions } from './use-dose-actions';
import { useOwnerName } from './use-owner-name';

interface LateTakenButtonProps extends Omit<ButtonProps, 'onPress'> {
  dose: DoseOccurrence;
  /** The dose's time, as its row shows it. */
  dueText: string;
}

/** Marks a dose from hours ago, after naming it and asking when it was taken. */
export function LateTakenButton({ dose, dueText, ...buttonProps }: LateTakenButtonProps) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { formatInstantTime } = useFormatter();
  const { setMark } = useDoseActions();
  const ownerName = useOwnerName();
  const [isAsking, setIsAsking] = useState(false);

  async function markTakenAt(at: number): Promise<void> {
    await setMark(dose, { status: 'taken', at });
    setIsAsking(false);
  }

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Sheet
          title={t('health.dose.lateTitle')}
          closeLabel={t('common.cancel')}
          onClose={() => setIsAsking(false)}
        >
          <Text variant="strong">
            {joinDetails(ownerName, formatMedicationTitle(dose.medication), dueText)}
          </Text>
          <Text>{t('health.dose.timeTitle')}</Text>
          <Button
            label={t('health.dose.takeOnTime', { time: formatInstantTime(dose.dueAt, dose.zone) })}
            onPress={() => markTakenAt(dose.dueAt)}
          />
          <Button label={t('health.dose.takeNow')} onPress={() => markTakenAt(clock.now())} />
        </Sheet>
      )}
    </>
  );
}
