import { isEarlyMark } from '@steady/domain/health/dose-edits';
import type { DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { joinDetails } from '../../i18n/join-details';
import { Button, type ButtonProps } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Text } from '../../ui/text';
import { formatMedicationTitle } from './describe-medication';
import { useDayFormatter } from './use-day-formatter';
import { useDoseActions } from './use-dose-actions';
import { useOwnerName } from './use-owner-name';

/** Marks `dose` as taken now. It asks first if the dose is hours away. */
export function TakenButton({
  dose,
  ...buttonProps
}: { dose: DoseOccurrence } & Omit<ButtonProps, 'onPress'>) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { formatDayAndTime } = useDayFormatter();
  const { markNow } = useDoseActions();
  const ownerName = useOwnerName();
  const [isConfirming, setIsConfirming] = useState(false);

  async function markTaken(): Promise<void> {
    await markNow(dose, 'taken');
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        {...buttonProps}
        onPress={() => (isEarlyMark(dose, clock.now()) ? setIsConfirming(true) : markTaken())}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('health.dose.earlyTitle')}
          confirmLabel={t('health.dose.earlyConfirm')}
          onConfirm={markTaken}
          onCancel={() => setIsConfirming(false)}
        >
          <Text>
            {joinDetails(
              ownerName,
              formatMedicationTitle(dose.medication),
              formatDayAndTime(dose.dueAt),
            )}
          </Text>
          <Text>{t('health.dose.earlyText')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
