import type { ShortGap } from '@steady/domain/health/schedule-change';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Panel } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useDayFormatter } from '../use-day-formatter';

interface ShortGapSheetProps {
  gap: ShortGap;
  onOmitDose: () => Promise<void>;
  onKeepDose: () => Promise<void>;
  onClose: () => void;
}

/** Neither choice is the main button, because the app gives no advice on doses. */
export function ShortGapSheet({ gap, onOmitDose, onKeepDose, onClose }: ShortGapSheetProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDayFormatter();
  return (
    <Sheet
      title={t('health.medication.shortGapTitle')}
      closeLabel={t('common.cancel')}
      onClose={onClose}
    >
      <Panel tone="notice" gap={4}>
        <Text>{t('health.dose.lastTaken', { time: formatDayAndTime(gap.lastTakenAt) })}</Text>
        <Text variant="strong">
          {t('health.medication.nextDose', { time: formatDayAndTime(gap.nextDose.dueAt) })}
        </Text>
      </Panel>
      <Text>{t('health.askProfessional')}</Text>
      <Button label={t('health.medication.omitDose')} onPress={onOmitDose} />
      <Button label={t('health.medication.keepDose')} onPress={onKeepDose} />
    </Sheet>
  );
}
