import {
  appointmentFormSchema,
  buildAppointment,
  toAppointmentFormValues,
  type AppointmentFormOutput,
} from '@steady/domain/health/appointment-form';
import { DEFAULT_REMINDER_MIN, type Appointment } from '@steady/domain/health/appointments';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/queries/use-records';
import { useSubject } from '../../../data/subject/subject';
import { useSubjectDay } from '../../../data/subject/use-now';
import { useDevice } from '../../../device/device-context';
import { Button } from '../../../ui/button';
import { ChoiceField } from '../../../ui/fields/choice-field';
import { DateField } from '../../../ui/fields/date-field';
import { TextField } from '../../../ui/fields/text-field';
import { TextListField } from '../../../ui/fields/text-list-field';
import { TimeField } from '../../../ui/fields/time-field';
import { ToggleField } from '../../../ui/fields/toggle-field';
import { useShowMessage } from '../../../ui/messages';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { OnlyMeField } from '../../circle/only-me-field';
import { DraftNotice } from '../../forms/draft-notice';
import { useDraftForm } from '../../forms/use-draft-form';
import { RecordGate } from '../record-gate';
import { listReminderChoices, useReminderText } from './use-reminder-text';

function AppointmentEditor({ stored }: { stored: Appointment | null }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const { system } = useDevice();
  const { today, zone } = useSubjectDay();
  const showMessage = useShowMessage();
  const form = useDraftForm(`appointment.${stored?.id ?? 'new'}`, {
    schema: appointmentFormSchema,
    initialValues: toAppointmentFormValues(stored, today, zone),
  });
  const { bindField, values } = form;
  const getReminderText = useReminderText(values.isAllDay);

  function setIsAllDay(isAllDay: boolean): void {
    bindField('isAllDay').onChange(isAllDay);
    if (values.reminderMin === null) return;
    bindField('reminderMin').onChange(isAllDay ? 0 : DEFAULT_REMINDER_MIN);
  }

  async function saveAppointment(output: AppointmentFormOutput): Promise<void> {
    const id = stored?.id ?? system.createId();
    await writeEdits([{ entity: 'appointment', id, data: buildAppointment(output, zone) }]);
    // A past appointment is not in the list that the user returns to.
    if (!stored) showMessage({ text: t('health.appointment.saved', { name: output.title }) });
    navigateBack();
  }

  return (
    <Screen
      title={t(stored ? 'health.appointment.edit' : 'health.appointment.add')}
      footer={
        <Button
          variant="primary"
          label={t('health.appointment.save')}
          onPress={() => form.submitForm(saveAppointment)}
        />
      }
    >
      <DraftNotice form={form} />
      <TextField label={t('health.appointment.name')} {...bindField('title')} />
      <DateField label={t('health.date')} {...bindField('date')} />
      <ToggleField
        label={t('health.appointment.allDay')}
        value={values.isAllDay}
        onChange={setIsAllDay}
      />
      {!values.isAllDay && <TimeField label={t('health.time')} {...bindField('time')} />}
      <TextField label={t('health.appointment.place')} {...bindField('place')} />
      <ChoiceField
        label={t('health.appointment.reminder')}
        options={listReminderChoices(values.isAllDay, values.reminderMin).map((value) => ({
          value,
          label: getReminderText(value),
        }))}
        {...bindField('reminderMin')}
      />
      <TextListField
        isOrdered
        label={t('health.appointment.steps')}
        addLabel={t('health.appointment.addStep')}
        getItemError={(index) => bindField(`steps.${index}`).error}
        {...bindField('steps')}
      />
      <TextListField
        label={t('health.appointment.questions')}
        addLabel={t('health.appointment.addQuestion')}
        getItemError={(index) => bindField(`questions.${index}`).error}
        {...bindField('questions')}
      />
      <TextField multiline label={t('health.appointment.notesField')} {...bindField('notes')} />
      <OnlyMeField permission="health" {...bindField('onlyMe')} />
    </Screen>
  );
}

export function AppointmentEditorScreen() {
  const { t } = useTranslation();
  const { appointmentId = '' } = useLocalSearchParams<{ appointmentId?: string }>();
  const read = useRecord('appointment', appointmentId);
  if (!appointmentId) return <AppointmentEditor stored={null} />;
  return (
    <RecordGate title={t('health.appointment.edit')} read={read}>
      {(stored) => <AppointmentEditor stored={stored} />}
    </RecordGate>
  );
}
