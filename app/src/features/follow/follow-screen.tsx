import { localDateSchema } from '@steady/domain/fields';
import { buildStepMarkEdit, type PlannedStep } from '@steady/domain/routines/planned-step';
import { findRunDate, loadRoutineRun, type RoutineRun } from '@steady/domain/routines/routine-run';
import { useLocalSearchParams } from 'expo-router';
import Undo from '@lucide/icons/icons/undo-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordQuery } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';
import { useZones } from '../../data/subject/subject-provider';
import { useSubjectTime } from '../../data/subject/use-now';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { useTapLock } from '../../ui/use-tap-lock';
import { useSetStepMark } from '../routines/use-set-step-mark';
import { FinishedView } from './finished-view';
import { StepView } from './step-view';
import { useStepTimers } from './use-step-timers';

/** The current step is the first unmarked one from the starting step on, so marks are the progress. */
function RunView({ run, initialStepId }: { run: RoutineRun; initialStepId?: string }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const { clock } = useDevice();
  const { tapLockStyle } = useTapLock();
  const setMark = useSetStepMark();
  const [startStepId, setStartStepId] = useState(initialStepId);
  const { steps } = run;
  const startIndex = steps.findIndex(({ stepId }) => stepId === startStepId);
  const current = steps.find(({ mark }, index) => !mark && index >= startIndex);
  const previous = current ? steps[steps.indexOf(current) - 1] : steps.at(-1);

  async function returnToStep(step: PlannedStep): Promise<void> {
    await setMark(step, null);
    setStartStepId(step.stepId);
  }

  async function restartRun(): Promise<void> {
    await writeEdits(steps.map((step) => buildStepMarkEdit(step, null, clock.now())));
    setStartStepId(undefined);
  }

  const undoButton = previous?.mark && (
    <Button
      size="small"
      variant="plain"
      icon={Undo}
      label={t('common.undo')}
      spokenLabel={`${t('common.undo')}: ${previous.step.title}`}
      style={tapLockStyle}
      onPress={() => returnToStep(previous)}
    />
  );
  if (current) return <StepView steps={steps} current={current} undoButton={undoButton} />;
  return (
    previous && (
      <FinishedView
        steps={steps}
        lastStep={previous}
        undoButton={undoButton}
        onShowEarlierSteps={() => setStartStepId(undefined)}
        onRestart={run.isScheduled ? undefined : restartRun}
      />
    )
  );
}

function RunLoader({
  routineId,
  date,
  stepId,
}: {
  routineId: string;
  date?: string;
  stepId?: string;
}) {
  const { t } = useTranslation();
  const zones = useZones();
  const { now, today } = useSubjectTime();
  const timer = useStepTimers().findTimer(routineId);
  // Chosen once, so that neither midnight nor the last mark switches to another day's run.
  const runDate = useRef(date);
  const read = useRecordQuery(['routineRun', routineId, date, zones], async (reader) => {
    runDate.current ??= await findRunDate(reader, zones, { routineId, today, now, timer });
    return loadRoutineRun(reader, zones, { routineId, date: runDate.current });
  });

  if (read.status === 'ready' && read.value.steps[0]) {
    const resumedStepId = timer?.date === read.value.steps[0].date ? timer.stepId : undefined;
    return <RunView run={read.value} initialStepId={stepId ?? resumedStepId} />;
  }
  return (
    <MissingRecordScreen
      title={t('today.stepByStep')}
      kind="focus"
      read={read}
      emptyState={{ title: t('routines.goneTitle'), text: t('routines.goneText') }}
    />
  );
}

export function FollowScreen() {
  const params = useLocalSearchParams<{ routineId: string; date?: string; stepId?: string }>();
  const { routineId, stepId } = params;
  const date = localDateSchema.safeParse(params.date).data;
  // A tap on a reminder can change the parameters of the screen that is already open.
  return (
    <RunLoader
      key={[routineId, date, stepId].join()}
      routineId={routineId}
      date={date}
      stepId={stepId}
    />
  );
}
