import { healthEntities } from '@steady/domain/entities/health';
import type { LogEntry } from '@steady/domain/health/log-search';
import { listUniqueTags } from '@steady/domain/tags';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { getReadValue } from '../../../data/queries/read';
import { useRecord } from '../../../data/queries/use-records';
import { useSubject } from '../../../data/subject/subject';
import { useSubjectDay } from '../../../data/subject/use-now';
import { useDevice } from '../../../device/device-context';
import { Button } from '../../../ui/button';
import { DeleteButton } from '../../../ui/delete-button';
import { DateField } from '../../../ui/fields/date-field';
import { TagsField } from '../../../ui/fields/tags-field';
import { TextField } from '../../../ui/fields/text-field';
import { useShowMessage } from '../../../ui/messages';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { OnlyMeField } from '../../circle/only-me-field';
import { DraftNotice } from '../../forms/draft-notice';
import { useDraftForm } from '../../forms/use-draft-form';
import { RecordGate } from '../record-gate';
import { useRecentLogEntries } from './use-log-entries';

const MAX_SUGGESTION_COUNT = 12;
const logFormSchema = healthEntities.dailyLog.schema.omit({ at: true });

function useTagSuggestions(): string[] {
  const { t } = useTranslation();
  const defaultTags = Object.values(t('health.log.suggestedTags', { returnObjects: true }));
  const recentTags = (getReadValue(useRecentLogEntries()) ?? []).flatMap(({ tags }) => tags);
  return listUniqueTags([...defaultTags, ...recentTags]).slice(0, MAX_SUGGESTION_COUNT);
}

function LogEditor({ stored }: { stored: LogEntry | null }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const { clock, system } = useDevice();
  const { today } = useSubjectDay();
  const showMessage = useShowMessage();
  const suggestions = useTagSuggestions();
  const { date = today, text = '', tags = [], onlyMe = false } = stored ?? {};
  const form = useDraftForm(`dailyLog.${stored?.id ?? 'new'}`, {
    schema: logFormSchema,
    initialValues: { date, text, tags, onlyMe },
  });
  const { bindField } = form;
  const tagErrors = form.values.tags.map((_, index) => bindField(`tags.${index}`).error);

  async function saveEntry(output: z.output<typeof logFormSchema>): Promise<void> {
    const data = { ...output, at: stored?.at ?? clock.now() };
    await writeEdits([{ entity: 'dailyLog', id: stored?.id ?? system.createId(), data }]);
    navigateBack();
  }

  async function deleteEntry(entry: LogEntry): Promise<void> {
    await writeEdits([{ entity: 'dailyLog', id: entry.id, data: null }]);
    await form.clearDraft();
    showMessage({
      text: t('health.log.deleted'),
      onUndo: () => writeEdits([{ entity: 'dailyLog', id: entry.id, data: entry }]),
    });
    navigateBack();
  }

  return (
    <Screen
      title={t(stored ? 'health.log.edit' : 'health.log.add')}
      footer={
        <Button
          variant="primary"
          label={t('health.log.save')}
          onPress={() => form.submitForm(saveEntry)}
        />
      }
    >
      <DraftNotice form={form} />
      <TextField multiline label={t('health.log.text')} {...bindField('text')} />
      <TagsField
        label={t('health.log.tags')}
        suggestions={suggestions}
        {...bindField('tags')}
        error={bindField('tags').error ?? tagErrors.find(Boolean)}
      />
      <DateField label={t('health.date')} {...bindField('date')} />
      <OnlyMeField permission="health" {...bindField('onlyMe')} />
      {stored && (
        <DeleteButton label={t('health.log.delete')} onPress={() => deleteEntry(stored)} />
      )}
    </Screen>
  );
}

export function LogEditorScreen() {
  const { t } = useTranslation();
  const { entryId = '' } = useLocalSearchParams<{ entryId?: string }>();
  const read = useRecord('dailyLog', entryId);
  if (!entryId) return <LogEditor stored={null} />;
  return (
    <RecordGate title={t('health.log.edit')} read={read}>
      {(stored) => <LogEditor stored={stored} />}
    </RecordGate>
  );
}
