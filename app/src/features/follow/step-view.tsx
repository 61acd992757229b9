import type { PlannedStep } from '@steady/domain/routines/planned-step';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useViewer } from '../../data/subject/viewer';
import { useFormatter } from '../../i18n/use-formatter';
import { Column, Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress-ring';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useWakeLock } from '../../ui/use-wake-lock';
import { EditTaskButton } from '../routines/edit-task-button';
import { StepPicture } from '../routines/step-picture';
import { ReadAloudButton } from '../speech/read-aloud-button';
import { NextStepPanel } from './next-step-panel';
import { DoneButton, StepFooter } from './step-footer';
import { useStepTimer } from './use-step-timer';

/** The height that the text and controls around the ring need at the standard text size. */
const RESERVED_HEIGHT = 510;
const RING_SIZE = { min: 160, max: 400 };

function useRingSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.max(Math.min(height - RESERVED_HEIGHT, width * 0.72, RING_SIZE.max), RING_SIZE.min);
}

interface StepViewProps {
  steps: PlannedStep[];
  current: PlannedStep;
  undoButton: ReactNode;
}

/** One step. When its timer ends, nothing advances until the user marks it. */
export function StepView({ steps, current, undoButton }: StepViewProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { preferences, isSimpleMode } = useViewer();
  const { isLargeText } = useTheme();
  const isFocused = useIsFocused();
  const ringSize = useRingSize();
  const timer = useStepTimer(current);
  const { step, stepIndex, routine } = current;
  const index = steps.indexOf(current);
  const next = steps[index + 1];

  const isChangeNear = !!routine?.changeNotice && timer.phase !== 'running';
  const soonText = t('today.follow.soon', { title: next?.step.title ?? t('today.follow.finish') });
  const spokenText = isChangeNear ? `${step.title}. ${soonText}` : step.title;
  const position = { number: index + 1, total: steps.length };
  const nextStepPanel = routine && (
    <NextStepPanel next={next} changeNotice={isChangeNear ? soonText : null} />
  );
  useWakeLock(timer.phase !== 'ended');
  useAnnouncement(isFocused ? spokenText : undefined);

  return (
    <Screen
      // With large text Skip is below the fold, so each step must start scrolled to the top.
      contentKey={isLargeText ? current.id : undefined}
      kind="focus"
      title={
        routine
          ? t('today.follow.position', { name: routine.name, ...position })
          : t('today.task.label')
      }
      mainAction={
        <>
          {!isLargeText && nextStepPanel}
          <DoneButton current={current} />
        </>
      }
      footer={<StepFooter current={current} onAddTime={timer.addTime} />}
    >
      <ProgressRing fraction={timer.remainingFraction} size={ringSize}>
        <StepPicture
          picture={step.picture}
          stepIndex={routine && stepIndex}
          size={ringSize * 0.54}
        />
      </ProgressRing>
      <Column gap={4}>
        <Text centered variant="title" headingLevel={2} maxScale={1.6}>
          {step.title}
        </Text>
        <Text centered role="timer" variant="secondary">
          {timer.phase === 'ended'
            ? t('today.follow.timeEnded')
            : t('today.follow.timeLeft', { duration: formatDuration(timer.remainingMin) })}
        </Text>
      </Column>
      {isLargeText && nextStepPanel}
      <Row wrap style={{ justifyContent: 'center' }}>
        <ReadAloudButton
          key={current.id}
          size="small"
          text={spokenText}
          autoPlay={isFocused && preferences.sound && (isSimpleMode || routine?.readAloud)}
        />
        {undoButton}
        {!routine && <EditTaskButton replacesScreen taskId={current.stepId} />}
      </Row>
    </Screen>
  );
}
