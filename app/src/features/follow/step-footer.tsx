import type { PlannedStep } from '@steady/domain/routines/planned-step';
import { EXTRA_TIME_MIN } from '@steady/domain/routines/step-timer';
import Check from '@lucide/icons/icons/check';
import ClockPlus from '@lucide/icons/icons/clock-plus';
import SkipForward from '@lucide/icons/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { MainButton } from '../../ui/main-button';
import { useTapLock } from '../../ui/use-tap-lock';
import { useSetStepMark } from '../routines/use-set-step-mark';

export function DoneButton({ current }: { current: PlannedStep }) {
  const { t } = useTranslation();
  const { tapLockStyle } = useTapLock();
  const setMark = useSetStepMark();
  return (
    <MainButton
      icon={Check}
      label={t('today.done')}
      style={tapLockStyle}
      onPress={() => setMark(current, 'done')}
    />
  );
}

/** Each control has an icon and a fixed position, so it can be used without reading. */
export function StepFooter({
  current,
  onAddTime,
}: {
  current: PlannedStep;
  onAddTime: () => void;
}) {
  const { t } = useTranslation();
  const { tapLockStyle } = useTapLock();
  const setMark = useSetStepMark();
  return (
    <Row wrap style={tapLockStyle}>
      <Button
        grow={1}
        icon={ClockPlus}
        label={t('today.follow.moreTime')}
        accessibilityHint={t('today.follow.moreTimeHint', { count: EXTRA_TIME_MIN })}
        onPress={onAddTime}
      />
      <Button
        grow={2}
        icon={SkipForward}
        label={t('today.skip')}
        onPress={() => setMark(current, 'skipped')}
      />
    </Row>
  );
}
