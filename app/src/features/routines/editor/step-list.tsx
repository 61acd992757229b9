import { appendStep, parseStepTime, swapSteps } from '@steady/domain/routines/routine-draft';
import { computeDayOffsets } from '@steady/domain/routines/step-order';
import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import Plus from '@lucide/icons/icons/plus';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device-context';
import { useFormatter } from '../../../i18n/use-formatter';
import { Button } from '../../../ui/button';
import { FieldFrame } from '../../../ui/fields/field';
import { Column, Row } from '../../../ui/layout';
import { useShowMessage } from '../../../ui/messages';
import { describeStep } from '../describe-routine';
import { ActivityFields } from './activity-fields';
import { StepPanel } from './step-panel';
import type { RoutineForm } from './use-routine-form';

function StepButtons({ form, index }: { form: RoutineForm; index: number }) {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const { value: steps, onChange: setSteps } = form.bindField('steps');
  const step = steps[index];
  if (!step || steps.length === 1) return null;

  const restoreStep = (): Promise<void> => {
    const otherSteps = form.methods.getValues('steps').filter(({ id }) => id !== step.id);
    setSteps([...otherSteps.slice(0, index), step, ...otherSteps.slice(index)]);
    return Promise.resolve();
  };
  const removeStep = (): void => {
    setSteps(steps.filter(({ id }) => id !== step.id));
    const title = step.title || index + 1;
    showMessage({ text: t('routines.editor.stepRemoved', { title }), onUndo: restoreStep });
  };

  return (
    <Row wrap>
      <Button
        grow={1}
        size="small"
        icon={ArrowUp}
        label={t('common.moveUp')}
        disabled={index === 0}
        onPress={() => setSteps(swapSteps(steps, index - 1))}
      />
      <Button
        grow={1}
        size="small"
        icon={ArrowDown}
        label={t('common.moveDown')}
        disabled={index === steps.length - 1}
        onPress={() => setSteps(swapSteps(steps, index))}
      />
      <Button
        grow={1}
        size="small"
        variant="plain"
        icon={Trash}
        label={t('routines.editor.removeStep')}
        onPress={removeStep}
      />
    </Row>
  );
}

/** One step is open at a time. A step with an error opens too, and stays open once corrected. */
export function StepList({ form }: { form: RoutineForm }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { system } = useDevice();
  const { value: steps, onChange: setSteps, error } = form.bindField('steps');
  const [openIds, setOpenIds] = useState<string[]>([]);
  const [addedId, setAddedId] = useState<string>();

  const stepErrors = form.methods.formState.errors.steps;
  const idsToOpen = steps
    .filter(({ id, title }, index) => (stepErrors?.[index] ?? !title) && !openIds.includes(id))
    .map(({ id }) => id);
  if (idsToOpen.length > 0) setOpenIds([...openIds, ...idsToOpen]);

  const { scheduleKind } = form.values;
  const times = steps.map((step) => (scheduleKind === 'timed' ? parseStepTime(step) : null));
  const dayOffsets = computeDayOffsets(times);

  function addStep(): void {
    const id = system.createId();
    setSteps(appendStep(steps, { id }));
    setOpenIds([id]);
    setAddedId(id);
  }

  function toggleStep(id: string): void {
    setOpenIds(openIds.includes(id) ? [] : [id]);
    setAddedId(undefined);
  }

  return (
    <FieldFrame label={t('routines.editor.steps')} error={error}>
      <Column gap={8}>
        {steps.map((step, index) => {
          const timing = { time: times[index] ?? null, dayOffset: dayOffsets[index] };
          const isOnNextDay = !!timing.time && !!timing.dayOffset;
          return (
            <StepPanel
              key={step.id}
              step={step}
              index={index}
              summary={describeStep({ ...step, ...timing }, t, formatter)}
              isOpen={openIds.includes(step.id)}
              onToggle={() => toggleStep(step.id)}
            >
              <ActivityFields
                autoFocus={step.id === addedId}
                hasTime={scheduleKind === 'timed'}
                hasEssential={scheduleKind !== 'onDemand'}
                timeHint={isOnNextDay ? t('routines.editor.nextDayHint') : undefined}
                title={form.bindField(`steps.${index}.title`)}
                time={form.bindField(`steps.${index}.time`)}
                durationMin={form.bindField(`steps.${index}.durationMin`)}
                picture={form.bindField(`steps.${index}.picture`)}
                reminder={form.bindField(`steps.${index}.reminder`)}
                essential={form.bindField(`steps.${index}.essential`)}
              />
              <StepButtons form={form} index={index} />
            </StepPanel>
          );
        })}
        <Button icon={Plus} label={t('routines.editor.addStep')} onPress={addStep} />
      </Column>
    </FieldFrame>
  );
}
