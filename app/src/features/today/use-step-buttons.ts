import type { PlannedStep, StepMarkStatus } from '@steady/domain/routines/planned-step';
import { useTranslation } from 'react-i18next';
import { useShowMessage } from '../../ui/messages';
import { useSetStepMark } from '../routines/use-set-step-mark';

/** The labels and handlers of a step's Done, Skip and Undo buttons. */
export function useStepButtons(plannedStep: PlannedStep) {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const setMark = useSetStepMark();
  const { title } = plannedStep.step;

  async function removeMark(): Promise<void> {
    await setMark(plannedStep, null);
    showMessage(null);
  }

  async function markStep(status: StepMarkStatus): Promise<void> {
    await setMark(plannedStep, status);
    showMessage({ text: t(`today.marked.${status}`, { title }), onUndo: removeMark });
  }

  const buildButtonProps = (label: string, onPress: () => Promise<void>) => ({
    label,
    spokenLabel: `${label}: ${title}`,
    onPress,
  });
  return {
    done: buildButtonProps(t('today.done'), () => markStep('done')),
    skip: buildButtonProps(t('today.skip'), () => markStep('skipped')),
    undo: buildButtonProps(t('common.undo'), removeMark),
  };
}
