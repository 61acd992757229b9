import type { Appointment } from '@steady/domain/health/appointments';
import { buildDoseMarkEdit, isEarlyMark } from '@steady/domain/health/dose-edits';
import type { DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import type { PlannedStep } from '@steady/domain/routines/planned-step';
import type { TodayItem } from '@steady/domain/routines/today';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useNow } from '../../data/subject/use-now';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { joinDetails } from '../../i18n/join-details';
import { useFormatter } from '../../i18n/use-formatter';
import { useShowMessage } from '../../ui/messages';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextList } from '../../ui/text-list';
import { PictureTile, TILE_PICTURE_SIZE } from '../family/picture-tile';
import { formatMedicationTitle } from '../health/describe-medication';
import { useDayFormatter } from '../health/use-day-formatter';
import { Picture } from '../pictures/picture';
import { getFollowPath } from '../routines/follow-path';
import { StepPicture } from '../routines/step-picture';
import { ReadAloudButton } from '../speech/read-aloud-button';
import { useStepTimeText } from '../today/use-step-time-text';
import { PinPrompt } from './pin-prompt';

function StepTile({ plannedStep }: { plannedStep: PlannedStep }) {
  const { step, stepIndex, routine } = plannedStep;
  return (
    <PictureTile
      title={step.title}
      detail={useStepTimeText(plannedStep, useNow())}
      picture={
        <StepPicture
          picture={step.picture}
          stepIndex={routine && stepIndex}
          size={TILE_PICTURE_SIZE}
        />
      }
      onPress={() => router.push(getFollowPath(plannedStep))}
    />
  );
}

/** A mark cancels the reminder on every guardian's device, so it takes the PIN and has no Undo here. */
function DoseTile({ dose }: { dose: DoseOccurrence }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { writeEdits } = useSubject();
  const showMessage = useShowMessage();
  const [isOpen, setIsOpen] = useState(false);
  const { medication } = dose;
  const title = formatMedicationTitle(medication);
  const time = useFormatter().formatInstantTime(dose.dueAt, dose.zone);

  async function markTaken(): Promise<void> {
    await writeEdits([buildDoseMarkEdit(dose, { status: 'taken', at: clock.now() })]);
    showMessage({ text: t('health.dose.saved.taken', { name: medication.name }) });
  }

  return (
    <>
      <PictureTile
        title={title}
        detail={time}
        picture={<Picture picture={medication.picture ?? 'pill'} size={TILE_PICTURE_SIZE} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Text variant="secondary">{joinDetails(time, medication.instructions)}</Text>
          {isEarlyMark(dose, clock.now()) ? (
            <Text>{t('family.simpleMode.doseLater')}</Text>
          ) : (
            <>
              <Text>{t('family.simpleMode.dosePin')}</Text>
              <PinPrompt onCorrect={markTaken} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

function AppointmentTile({ appointment }: { appointment: Appointment }) {
  const { sound } = useViewer().preferences;
  const [isOpen, setIsOpen] = useState(false);
  const { title, place, steps } = appointment;
  const time = useDayFormatter().formatAppointmentTime(appointment);
  return (
    <>
      <PictureTile
        title={title}
        detail={time}
        picture={<Picture picture="spiral-calendar" size={TILE_PICTURE_SIZE} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Text variant="secondary">{joinDetails(time, place)}</Text>
          {steps.length > 0 && <TextList items={steps} />}
          <ReadAloudButton text={[title, time, ...steps].join('. ')} autoPlay={sound} />
        </Sheet>
      )}
    </>
  );
}

export function ItemTile({ item }: { item: TodayItem }) {
  switch (item.kind) {
    case 'step':
      return <StepTile plannedStep={item.step} />;
    case 'dose':
      return <DoseTile dose={item.dose} />;
    case 'appointment':
      return <AppointmentTile appointment={item.appointment} />;
  }
}
