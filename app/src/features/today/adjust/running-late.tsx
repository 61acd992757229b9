import { buildAdjustmentEdit, computeStartNowDelay } from '@steady/domain/routines/adjustments';
import type { DayRun } from '@steady/domain/routines/day-plan';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../../data/subject/subject';
import { useNow } from '../../../data/subject/use-now';
import { useDevice } from '../../../device/device-context';
import { useFormatter } from '../../../i18n/use-formatter';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useShowMessage } from '../../../ui/messages';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';

const DELAY_CHOICES_MIN = [10, 15, 30];

/** Call it outside the sheet, so that the message with Undo stays after `onDelayed` closes that. */
export function useDelayRun(onDelayed: () => void) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { writeEdits } = useSubject();
  const { clock } = useDevice();
  const showMessage = useShowMessage();

  return async (run: DayRun, delayMin: number): Promise<void> => {
    const delays = [...run.delays, { at: clock.now(), delayMin }];
    await writeEdits([buildAdjustmentEdit(run, { delays })]);
    onDelayed();
    showMessage({
      text: t('today.adjust.delayed', {
        name: run.name,
        duration: formatDuration(sumDelays(delays)),
      }),
      onUndo: () => writeEdits([buildAdjustmentEdit(run, { delays: run.delays })]),
    });
  };
}

function sumDelays(delays: DayRun['delays']): number {
  return delays.reduce((total, { delayMin }) => total + delayMin, 0);
}

interface DelayButtonsProps {
  run: DayRun;
  onDelay: ReturnType<typeof useDelayRun>;
}

export function DelayButtons({ run, onDelay }: DelayButtonsProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { writeEdits } = useSubject();
  const startNowDelayMin = computeStartNowDelay(run.steps, useNow());

  return (
    <>
      <Row wrap>
        {DELAY_CHOICES_MIN.map((count) => (
          <Button
            key={count}
            grow={1}
            size="small"
            label={t('today.adjust.delay', { count })}
            spokenLabel={t('today.adjust.delaySpoken', { count, name: run.name })}
            onPress={() => onDelay(run, count)}
          />
        ))}
        {startNowDelayMin > 0 && (
          <Button
            grow={1}
            size="small"
            label={t('today.adjust.startNow')}
            spokenLabel={`${t('today.adjust.startNow')}: ${run.name}`}
            onPress={() => onDelay(run, startNowDelayMin)}
          />
        )}
      </Row>
      {run.delays.length > 0 && (
        <>
          <Text variant="secondary">
            {t('today.adjust.delayTotal', { duration: formatDuration(sumDelays(run.delays)) })}
          </Text>
          <Button
            size="small"
            label={t('today.adjust.usualTimes')}
            onPress={() => writeEdits([buildAdjustmentEdit(run, { delays: [] })])}
          />
        </>
      )}
    </>
  );
}

export function RunningLateSheet({ run, onClose }: { run: DayRun; onClose: () => void }) {
  const { t } = useTranslation();
  const delayRun = useDelayRun(onClose);
  return (
    <Sheet title={`${t('today.adjust.runningLate')}: ${run.name}`} onClose={onClose}>
      <Text color="mutedForeground">
        {t('today.adjust.runningLateHint')} {t('today.adjust.scope')}
      </Text>
      <DelayButtons run={run} onDelay={delayRun} />
    </Sheet>
  );
}
