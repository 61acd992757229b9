import type { PlannedStep } from '@steady/domain/routines/planned-step';
import { useIsFocused } from 'expo-router';
import ArrowRight from '@lucide/icons/icons/arrow-right';
import Bell from '@lucide/icons/icons/bell';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { useFormatter } from '../../i18n/use-formatter';
import { Icon } from '../../ui/icon';
import { Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Picture } from '../pictures/picture';
import { StepPicture } from '../routines/step-picture';

/** One gentle vibration each time `isActive` becomes true, if the user allows it. */
function useHapticCue(isActive: boolean): void {
  const { haptics } = useDevice();
  const isAllowed = useViewer().preferences.haptics;
  useEffect(() => {
    if (isActive && isAllowed) haptics.playTap();
  }, [isActive, isAllowed, haptics]);
}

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
  useHapticCue(useIsFocused() && changeNotice !== null);

  return (
    <Panel role="status" tone={changeNotice ? 'notice' : 'surface'} style={{ paddingVertical: 0 }}>
      <ListRow
        title={changeNotice ?? thenText}
        // Below "Soon", a duration would read as the time until the change.
        detail={next && !changeNotice ? formatDuration(next.step.durationMin) : undefined}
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
