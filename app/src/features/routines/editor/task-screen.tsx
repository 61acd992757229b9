import { localDateSchema } from '@steady/domain/fields';
import type { RecordOf } from '@steady/domain/records/record';
import {
  buildTaskEdit,
  defineTaskDraftSchema,
  toTaskDraft,
} from '@steady/domain/routines/task-draft';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/queries/use-records';
import { useSubject } from '../../../data/subject/subject';
import { useSubjectDay } from '../../../data/subject/use-now';
import { useDevice } from '../../../device/device-context';
import { Button } from '../../../ui/button';
import { DeleteButton } from '../../../ui/delete-button';
import { DateField } from '../../../ui/fields/date-field';
import { useShowMessage } from '../../../ui/messages';
import { MissingRecordScreen } from '../../../ui/missing-record-screen';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { DraftNotice } from '../../forms/draft-notice';
import { useDraftForm } from '../../forms/use-draft-form';
import { ActivityFields } from './activity-fields';

function TaskEditor({ saved }: { saved: RecordOf<'oneOffTask'> | null }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const { clock, system } = useDevice();
  const { today } = useSubjectDay();
  const showMessage = useShowMessage();
  const defaultDate = localDateSchema.safeParse(useLocalSearchParams().date).data ?? today;
  const form = useDraftForm(`task.${saved?.id ?? 'new'}`, {
    schema: defineTaskDraftSchema(saved && saved.date < today ? saved.date : today),
    initialValues: toTaskDraft(saved, defaultDate),
  });

  const saveTask = () =>
    form.submitForm(async (draft) => {
      await writeEdits([buildTaskEdit(saved?.id ?? system.createId(), draft, saved, clock.now())]);
      showMessage({ text: t('routines.editor.saved', { name: draft.title }) });
      navigateBack();
    });

  async function deleteTask(task: RecordOf<'oneOffTask'>): Promise<void> {
    await writeEdits([{ entity: 'oneOffTask', id: task.id, data: null }]);
    await form.clearDraft();
    showMessage({
      text: t('routines.actions.deleted', { name: task.title }),
      onUndo: () => writeEdits([{ entity: 'oneOffTask', id: task.id, data: task }]),
    });
    navigateBack();
  }

  return (
    <Screen
      title={t(saved ? 'today.task.editTitle' : 'today.task.newTitle')}
      footer={<Button variant="primary" label={t('today.task.save')} onPress={saveTask} />}
    >
      <DraftNotice form={form} />
      <DateField label={t('today.task.date')} {...form.bindField('date')} />
      <ActivityFields
        timeHint={t('today.task.timeHint')}
        title={form.bindField('title')}
        time={form.bindField('time')}
        durationMin={form.bindField('durationMin')}
        picture={form.bindField('picture')}
        reminder={form.bindField('reminder')}
        essential={form.bindField('essential')}
      />
      {saved && <DeleteButton label={t('today.task.delete')} onPress={() => deleteTask(saved)} />}
    </Screen>
  );
}

export function NewTaskScreen() {
  return <TaskEditor saved={null} />;
}

export function TaskScreen() {
  const { t } = useTranslation();
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const read = useRecord('oneOffTask', taskId);
  if (read.status === 'ready' && read.value) return <TaskEditor saved={read.value} />;
  return (
    <MissingRecordScreen
      title={t('today.task.editTitle')}
      read={read}
      emptyState={{ title: t('today.task.goneTitle'), text: t('today.task.goneText') }}
    />
  );
}
