import {
  buildEmotionEntry,
  createCheckInSchema,
  toCheckInInput,
  type CheckIn,
  type CheckInInput,
} from '@steady/domain/emotions/check-in';
import { listSuggestions } from '@steady/domain/emotions/suggestions';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useSubjectDay } from '../../data/subject/use-now';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { MainButton } from '../../ui/main-button';
import { useShowMessage } from '../../ui/messages';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { CheckInQuestions } from '../emotions/check-in-questions';
import { getIntensityWord } from '../emotions/describe-entry';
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
  const { clock, system } = useDevice();
  const { writeEdits } = useSubject();
  const { zone } = useSubjectDay();
  const { sound } = useViewer().preferences;
  const showMessage = useShowMessage();
  const schema = useMemo(() => createCheckInSchema(clock, zone), [clock, zone]);
  const form = useAppForm({ schema, initialValues: toCheckInInput(null) });

  async function saveEntry(checkIn: CheckIn): Promise<void> {
    const id = system.createId();
    const data = buildEmotionEntry(checkIn, {
      defaultInstant: clock.now(),
      zone,
      knownTriggers: [],
    });
    await writeEdits([{ entity: 'emotionEntry', id, data }]);
    if (listSuggestions(data).cards.length > 0) {
      router.replace(`/emotions/suggestions?entryId=${id}`);
    } else {
      showMessage({ text: t('emotions.checkIn.saved') });
      navigateBack();
    }
  }

  return (
    <Screen
      title={t('today.checkIn')}
      mainAction={
        <MainButton
          icon={Check}
          label={t('emotions.checkIn.save')}
          onPress={() => form.submitForm(saveEntry)}
        />
      }
    >
      <CheckInQuestions form={form} />
      <ReadAloudButton text={getSpokenText(form.values, t)} autoPlay={sound} />
    </Screen>
  );
}
