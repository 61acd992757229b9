import { buildRunId } from '@steady/domain/routines/adjustments';
import type { DayPlan } from '@steady/domain/routines/day-plan';
import type { PlannedStep } from '@steady/domain/routines/planned-step';
import type { TodayItem } from '@steady/domain/routines/today';
import { router } from 'expo-router';
import Check from '@lucide/icons/icons/check';
import ClockPlus from '@lucide/icons/icons/clock-plus';
import Play from '@lucide/icons/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Column, Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { useTapLock } from '../../ui/use-tap-lock';
import { EditTaskButton } from '../routines/edit-task-button';
import { getFollowPath } from '../routines/follow-path';
import { StepPicture } from '../routines/step-picture';
import { RunningLateSheet } from './adjust/running-late';
import { ItemRow } from './item-row';
import { useStepButtons } from './use-step-buttons';
import { useStepTimeText } from './use-step-time-text';

interface CurrentStepProps {
  plannedStep: PlannedStep;
  plan: DayPlan;
  heading: string;
  now: number;
}

function CurrentStep({ plannedStep, plan, heading, now }: CurrentStepProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { isLargeText } = useTheme();
  const timeText = useStepTimeText(plannedStep, now);
  const buttons = useStepButtons(plannedStep);
  const [isDelaying, setIsDelaying] = useState(false);
  const { step, stepIndex, routine } = plannedStep;
  const run = plan.runs.find(({ id }) => id === buildRunId(plannedStep));
  const runSteps = run?.steps.filter(({ isResting }) => !isResting) ?? [];
  const position = {
    number: runSteps.findIndex(({ id }) => id === plannedStep.id) + 1,
    total: runSteps.length,
  };
  const Layout = isLargeText ? Column : Row;

  return (
    <>
      <Text variant="label" headingLevel={2}>
        {joinDetails(heading, timeText, formatDuration(step.durationMin))}
      </Text>
      <Layout gap={16}>
        <StepPicture picture={step.picture} stepIndex={routine && stepIndex} size={64} />
        <Column gap={0} style={{ flexShrink: 1 }}>
          <Text variant="heading" headingLevel={3}>
            {step.title}
          </Text>
          <Text variant="secondary">
            {run ? t('today.position', { name: run.name, ...position }) : t('today.task.label')}
          </Text>
        </Column>
      </Layout>
      <Column gap={4}>
        <Row wrap>
          <Button variant="primary" icon={Check} grow={3} {...buttons.done} />
          <Button grow={1} {...buttons.skip} />
        </Row>
        <Row wrap gap={0} style={{ justifyContent: 'space-around' }}>
          <Button
            size="small"
            variant="plain"
            icon={Play}
            label={t('today.stepByStep')}
            onPress={() => router.push(getFollowPath(plannedStep))}
          />
          {!routine && <EditTaskButton taskId={plannedStep.stepId} />}
          {run && timeText !== null && (
            <Button
              size="small"
              variant="plain"
              icon={ClockPlus}
              label={t('today.adjust.runningLate')}
              onPress={() => setIsDelaying(true)}
            />
          )}
        </Row>
      </Column>
      {run && isDelaying && <RunningLateSheet run={run} onClose={() => setIsDelaying(false)} />}
    </>
  );
}

/** The current item, or the next one if its time has not come. */
export function CurrentPanel({ item, plan, now }: { item: TodayItem; plan: DayPlan; now: number }) {
  const { t } = useTranslation();
  const { tapLockStyle } = useTapLock();
  const timedHeading = t((item.dueAt ?? 0) > now ? 'today.next' : 'today.now');
  const heading = item.dueAt === null ? t('routines.anyTime') : timedHeading;

  return (
    <Panel tone="tint" style={[{ paddingBottom: 4 }, tapLockStyle]}>
      {item.kind === 'step' ? (
        <CurrentStep plannedStep={item.step} plan={plan} heading={heading} now={now} />
      ) : (
        <Column gap={0}>
          <Text variant="label" headingLevel={2}>
            {heading}
          </Text>
          <ItemRow key={item.id} item={item} now={now} />
        </Column>
      )}
    </Panel>
  );
}
