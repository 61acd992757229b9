import type { EntityInput } from '@steady/domain/entities/registry';
import {
  buildMedication,
  medicationFormSchema,
  toMedicationFormValues,
  type MedicationFormValues,
} from '@steady/domain/health/medication-form';
import type { Medication } from '@steady/domain/health/medication-schedule';

/** What the editor saves for `values`. The id is the name in lower case; slots are `<id>.1`, …. */
export function buildMedicationEdit(
  values: Partial<MedicationFormValues> = {},
  previous: Medication | null = null,
) {
  const form = medicationFormSchema.parse({
    ...toMedicationFormValues(null, '2027-06-10'),
    name: 'Examplol',
    ...values,
  });
  const id = form.name.toLowerCase().replace(/\W/g, '');
  return { entity: 'medication', id, data: buildMedication(id, form, previous) };
}

export function buildAppointmentEdit(id: string, fields: Partial<EntityInput<'appointment'>> = {}) {
  const data = {
    title: 'Dentist',
    date: '2027-06-11',
    start: Date.parse('2027-06-11T13:00Z'),
    place: '',
    notes: '',
    reminderMin: 60,
  };
  return { entity: 'appointment', id, data: { ...data, ...fields } };
}

export function buildLogEdit(id: string, fields: Partial<EntityInput<'dailyLog'>>) {
  return {
    entity: 'dailyLog',
    id,
    data: { date: '2027-06-10', at: 0, tags: [], onlyMe: false, ...fields },
  };
}
