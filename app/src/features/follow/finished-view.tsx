import type { PlannedStep } from '@steady/domain/routines/planned-step';
import { useIsFocused } from 'expo-router';
import Check from '@lucide/icons/icons/check';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { MainButton } from '../../ui/main-button';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useTapLock } from '../../ui/use-tap-lock';
import { Picture } from '../pictures/picture';
import { EditTaskButton } from '../routines/edit-task-button';
import { ReadAloudButton } from '../speech/read-aloud-button';
import { useStepTimers } from './use-step-timers';

interface FinishedViewProps {
  steps: PlannedStep[];
  lastStep: PlannedStep;
  undoButton: ReactNode;
  onShowEarlierSteps: () => void;
  /** Absent for a scheduled run, whose marks are its history. */
  onRestart?: () => Promise<void>;
}

export function FinishedView({
  steps,
  lastStep: { routineId, routine, step },
  undoButton,
  onShowEarlierSteps,
  onRestart,
}: FinishedViewProps) {
  const { t } = useTranslation();
  const { preferences, isSimpleMode } = useViewer();
  const { tapLockStyle } = useTapLock();
  const { removeTimer } = useStepTimers();
  const isFocused = useIsFocused();
  const title = t('today.follow.finishedTitle');
  const unmarkedCount = steps.filter(({ mark }) => !mark).length;

  const stopTimer = useEffectEvent(() => removeTimer(routineId));
  useEffect(() => stopTimer(), []);
  useAnnouncement(title);

  return (
    <Screen
      kind="focus"
      title={routine?.name ?? step.title}
      mainAction={
        <MainButton
          icon={Check}
          label={t('common.close')}
          style={tapLockStyle}
          onPress={navigateBack}
        />
      }
      footer={
        <Column gap={8} style={tapLockStyle}>
          {unmarkedCount > 0 && (
            <Button
              label={t('today.follow.earlierSteps', { count: unmarkedCount })}
              onPress={onShowEarlierSteps}
            />
          )}
          {onRestart && (
            <Button icon={RotateCcw} label={t('today.follow.startAgain')} onPress={onRestart} />
          )}
        </Column>
      }
    >
      <Column style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
        <Picture picture="thumbs-up" size={140} />
        <Text centered variant="title" headingLevel={2}>
          {title}
        </Text>
        <Text centered color="mutedForeground">
          {t('today.follow.finishedText')}
        </Text>
        <Row wrap style={{ justifyContent: 'center' }}>
          {(isSimpleMode || routine?.readAloud) && (
            <ReadAloudButton size="small" text={title} autoPlay={isFocused && preferences.sound} />
          )}
          {undoButton}
          {!routine && <EditTaskButton replacesScreen taskId={routineId} />}
        </Row>
      </Column>
    </Screen>
  );
}
