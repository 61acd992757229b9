import { loadRestOfSeries, type Appointment } from '@steady/domain/health/appointments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../../data/subject/subject';
import { Button } from '../../../ui/button';
import { DeleteButton } from '../../../ui/delete-button';
import { useShowMessage } from '../../../ui/messages';
import { navigateBack } from '../../../ui/navigation';
import { Sheet } from '../../../ui/sheet';

/** Deletes at once, with Undo. For a repeating event it first asks which occurrences. */
export function DeleteAppointmentButton({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const { reader, writeEdits } = useSubject();
  const showMessage = useShowMessage();
  const [series, setSeries] = useState<Appointment[] | null>(null);

  async function deleteAppointments(appointments: Appointment[]): Promise<void> {
    await writeEdits(appointments.map(({ id }) => ({ entity: 'appointment', id, data: null })));
    showMessage({
      text: t('health.deleted', { name: appointment.title }),
      onUndo: () =>
        writeEdits(appointments.map((data) => ({ entity: 'appointment', id: data.id, data }))),
    });
    navigateBack();
  }

  async function handlePress(): Promise<void> {
    const restOfSeries = await loadRestOfSeries(reader, appointment);
    if (restOfSeries.length > 1) setSeries(restOfSeries);
    else await deleteAppointments([appointment]);
  }

  return (
    <>
      <DeleteButton label={t('health.appointment.delete')} onPress={handlePress} />
      {series && (
        <Sheet
          title={t('health.appointment.repeats')}
          closeLabel={t('common.cancel')}
          onClose={() => setSeries(null)}
        >
          <Button
            label={t('health.appointment.deleteOne')}
            onPress={() => deleteAppointments([appointment])}
          />
          <Button
            label={t('health.appointment.deleteSeries', { count: series.length })}
            onPress={() => deleteAppointments(series)}
          />
        </Sheet>
      )}
    </>
  );
}
