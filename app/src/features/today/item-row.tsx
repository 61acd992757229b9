import { getStepStatus, type PlannedStep } from '@steady/domain/routines/planned-step';
import type { TodayItem } from '@steady/domain/routines/today';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list';
import { AppointmentRow } from '../health/appointment-row';
import { DoseRow } from '../health/dose-row';
import { getFollowPath } from '../routines/follow-path';
import { StepPicture } from '../routines/step-picture';
import { useStepButtons } from './use-step-buttons';
import { useStepTimeText } from './use-step-time-text';

function StepRow({ plannedStep, now }: { plannedStep: PlannedStep; now: number }) {
  const { t } = useTranslation();
  const timeText = useStepTimeText(plannedStep, now);
  const buttons = useStepButtons(plannedStep);
  const { step, stepIndex, routine, mark } = plannedStep;
  const status = getStepStatus(plannedStep, now);
  const isSettled = status === 'done' || status === 'skipped' || status === 'missed';

  return (
    <ListRow
      title={step.title}
      detail={joinDetails(
        timeText ?? routine?.name,
        isSettled
          ? t(`today.status.${status}`)
          : t('today.shortDuration', { count: step.durationMin }),
      )}
      leading={<StepPicture picture={step.picture} stepIndex={routine && stepIndex} />}
      onPress={() => router.push(getFollowPath(plannedStep))}
      actions={
        mark ? (
          <Button size="small" variant="plain" {...buttons.undo} />
        ) : (
          <>
            <Button size="small" {...buttons.done} />
            <Button
              size="small"
              variant="plain"
              style={{ paddingHorizontal: 0 }}
              {...buttons.skip}
            />
          </>
        )
      }
    />
  );
}

export function ItemRow({ item, now }: { item: TodayItem; now: number }) {
  switch (item.kind) {
    case 'step':
      return <StepRow plannedStep={item.step} now={now} />;
    case 'dose':
      return <DoseRow dose={item.dose} />;
    case 'appointment':
      return <AppointmentRow appointment={item.appointment} />;
  }
}
