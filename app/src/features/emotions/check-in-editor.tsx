import {
  buildEmotionEntry,
  createCheckInSchema,
  toCheckInInput,
  type CheckIn,
  type CheckInInput,
} from '@steady/domain/emotions/check-in';
import type { EmotionEntry } from '@steady/domain/entities/emotions';
import type { RecordOf } from '@steady/domain/records/record';
import { getValueAt } from '@steady/domain/schedule/timeline';
import { getLocalDate, getWallTime } from '@steady/domain/time/zone';
import { router } from 'expo-router';
import Plus from '@lucide/icons/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useZones } from '../../data/subject/subject-provider';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { DeleteButton } from '../../ui/delete-button';
import { useShowMessage } from '../../ui/messages';
import { Screen } from '../../ui/screen';
import { OnlyMeField } from '../circle/only-me-field';
import { DraftNotice } from '../forms/draft-notice';
import { useDraftForm } from '../forms/use-draft-form';
import { CheckInDetails } from './check-in-details';
import { CheckInQuestions } from './check-in-questions';
import { SaveCheckInButton } from './save-check-in-button';
import { useKnownTags } from './use-known-tags';

function hasDetails({ trigger, behaviors, note, localTime }: CheckInInput): boolean {
  return trigger !== '' || behaviors.length > 0 || note !== '' || localTime !== null;
}

/** `entry` is null for a new check-in. */
export function CheckInEditor({ entry }: { entry: RecordOf<'emotionEntry'> | null }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { writeEdits, basePath } = useSubject();
  const showMessage = useShowMessage();
  const knownTags = useKnownTags();
  const zone = getValueAt(useZones(), entry?.at ?? Infinity);
  const schema = useMemo(() => createCheckInSchema(clock, zone), [clock, zone]);
  const form = useDraftForm(`checkIn.${entry?.id ?? 'new'}`, {
    schema,
    initialValues: toCheckInInput(entry),
  });
  const [areDetailsOpen, setAreDetailsOpen] = useState(() => hasDetails(form.values));

  const getDefaultInstant = () => entry?.at ?? clock.now();
  const openHistory = () => router.dismissTo(`${basePath}/emotions`);

  function showTimeFields(): void {
    const instant = getDefaultInstant();
    const localTime = { date: getLocalDate(instant, zone), time: getWallTime(instant, zone) };
    form.bindField('localTime').onChange(localTime);
  }

  const buildEntry = (checkIn: CheckIn) =>
    buildEmotionEntry(checkIn, {
      defaultInstant: getDefaultInstant(),
      zone,
      knownTriggers: knownTags.triggers,
    });

  async function deleteEntry(id: string): Promise<void> {
    const writeEntry = (data: EmotionEntry | null) =>
      writeEdits([{ entity: 'emotionEntry', id, data }]);
    await form.clearDraft();
    await writeEntry(null);
    showMessage({ text: t('emotions.checkIn.deleted'), onUndo: () => writeEntry(entry) });
    openHistory();
  }

  return (
    <Screen
      title={t(entry ? 'emotions.checkIn.editTitle' : 'emotions.checkIn.title')}
      mainAction={
        <SaveCheckInButton
          form={form}
          entryId={entry?.id}
          buildEntry={buildEntry}
          onFinish={openHistory}
        />
      }
    >
      <DraftNotice form={form} />
      <CheckInQuestions form={form} />
      {areDetailsOpen ? (
        <CheckInDetails form={form} knownTags={knownTags} onChangeTime={showTimeFields} />
      ) : (
        <Button
          icon={Plus}
          label={t('emotions.checkIn.addDetails')}
          onPress={() => setAreDetailsOpen(true)}
        />
      )}
      <OnlyMeField permission="emotions" {...form.bindField('onlyMe')} />
      {entry && (
        <DeleteButton label={t('emotions.checkIn.delete')} onPress={() => deleteEntry(entry.id)} />
      )}
    </Screen>
  );
}
