import {
  buildEmotionEntry,
  createCheckInSchema,
  toCheckInInput,
  type CheckIn,
  type CheckInInput,
} from '@steady/domain/emotions/check-in';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubjectDay } from '../../data/subject/use-now';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { CheckInQuestions } from '../emotions/check-in-questions';
import { getIntensityWord } from '../emotions/describe-entry';
import { SaveCheckInButton } from '../emotions/save-check-in-button';
import { useAppForm } from '../forms/use-app-form';
import { ReadAloudButton } from '../speech/read-aloud-button';

/** The answers so far, and the next question. */
function getSpokenText({ emotion, intensity, bodySignals = [] }: CheckInInput, t: TFunction) {
  if (!emotion) return t('today.checkIn');
  const name = t(`emotions.names.${emotion}`);
  if (emotion === 'notSure') {
    return [name, ...bodySignals.map((signal) => t(`emotions.bodySignals.${signal}`))].join('. ');
  }
  return `${name}. ${intensity ? getIntensityWord(intensity, t) : t('emotions.checkIn.intensity')}`;
}

/** A new check-in with nothing to type. It cannot open or change an earlier one. */
export function SimpleCheckInScreen() {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { zone } = useSubjectDay();
  const { sound } = useViewer().preferences;
  const schema = useMemo(() => createCheckInSchema(clock, zone), [clock, zone]);
  const form = useAppForm({ schema, initialValues: toCheckInInput(null) });

  const buildEntry = (checkIn: CheckIn) =>
    buildEmotionEntry(checkIn, { defaultInstant: clock.now(), zone, knownTriggers: [] });

  return (
    <Screen
      title={t('today.checkIn')}
      mainAction={<SaveCheckInButton form={form} buildEntry={buildEntry} onFinish={navigateBack} />}
    >
      <CheckInQuestions form={form} />
      <ReadAloudButton text={getSpokenText(form.values, t)} autoPlay={sound} />
    </Screen>
  );
}
