import type { PlannedStep } from '@steady/domain/routines/planned-step';
import { EXTRA_TIME_MIN } from '@steady/domain/routines/step-timer';
import ArrowRight from '@lucide/icons/icons/arrow-right';
import Bell from '@lucide/icons/icons/bell';
import Check from '@lucide/icons/icons/check';
import ClockPlus from '@lucide/icons/icons/clock-plus';
import SkipForward from '@lucide/icons/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { MainButton } from '../../ui/main-button';
import { useTapLock } from '../../ui/use-tap-lock';
import { Picture } from '../pictures/picture';
import { StepPicture } from '../routines/step-picture';
import { useSetStepMark } from '../routines/use-set-step-mark';

interface NextStepPanelProps {
  next: PlannedStep | undefined;
  /** Replaces the "Then" text shortly before the change of activity. */
  changeNotice: string | null;
}

export function NextStepPanel({ next, changeNotice }: NextStepPanelProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const thenText = next
    ? t('today.follow.then', { title: next.step.title })
    : t('today.follow.lastStep');
  return (
    <Panel role="status" tone={changeNotice ? 'notice' : 'surface'} style={{ paddingVertical: 0 }}>
      <ListRow
        title={changeNotice ?? thenText}
        detail={next && formatDuration(next.step.durationMin)}
        leading={
          <Row>
            <Icon glyph={changeNotice ? Bell : ArrowRight} color="mutedForeground" />
            {next ? (
              <StepPicture picture={next.step.picture} stepIndex={next.stepIndex} />
            ) : (
              <Picture picture="thumbs-up" size={40} />
            )}
          </Row>
        }
      />
    </Panel>
  );
}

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
