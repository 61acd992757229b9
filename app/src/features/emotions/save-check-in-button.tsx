import type { CheckIn, CheckInInput } from '@steady/domain/emotions/check-in';
import { listSuggestions } from '@steady/domain/emotions/suggestions';
import type { EmotionEntry } from '@steady/domain/entities/emotions';
import { router } from 'expo-router';
import Check from '@lucide/icons/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useDevice } from '../../device/device-context';
import { MainButton } from '../../ui/main-button';
import { useShowMessage } from '../../ui/messages';
import type { AppForm } from '../forms/use-app-form';

interface SaveCheckInButtonProps {
  form: AppForm<CheckInInput, CheckIn>;
  /** Absent for a new check-in. */
  entryId?: string;
  buildEntry: (checkIn: CheckIn) => EmotionEntry;
  /** Leaves the screen. It is not called if the suggestions replace the screen. */
  onFinish: () => void;
}

export function SaveCheckInButton({ form, entryId, buildEntry, onFinish }: SaveCheckInButtonProps) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { writeEdits, basePath } = useSubject();
  const showMessage = useShowMessage();
  const [id] = useState(() => entryId ?? system.createId());

  async function saveEntry(checkIn: CheckIn): Promise<void> {
    const data = buildEntry(checkIn);
    await writeEdits([{ entity: 'emotionEntry', id, data }]);
    const isAboutNow = !entryId && !checkIn.localTime;
    if (isAboutNow && listSuggestions(data).cards.length > 0) {
      router.replace(`${basePath}/emotions/suggestions?entryId=${id}`);
    } else {
      showMessage({ text: t('emotions.checkIn.saved') });
      onFinish();
    }
  }

  return (
    <MainButton
      icon={Check}
      label={t('emotions.checkIn.save')}
      onPress={() => form.submitForm(saveEntry)}
    />
  );
}
