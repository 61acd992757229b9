import * as z from 'zod';
import { healthEntities, intervalDaysSchema, MAX_DOSES_PER_DAY } from '../entities/health';
import { localDateSchema, wallTimeSchema, weekdaysSchema } from '../fields';
import { assignDoseSlots } from './dose-slots';
import type { Medication } from './medication-schedule';
import type { MedicationWithSupply } from './medications';

export const FREQUENCY_KINDS = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;

export type MedicationFormValues = ReturnType<typeof toMedicationFormValues>;

/** Holds a value for every field, shown or not, so switching an option off and on loses nothing. */
export function toMedicationFormValues(stored: MedicationWithSupply | null, today: string) {
  const { medication, supply } = stored ?? {};
  const frequency = medication?.frequency;
  return {
    name: medication?.name ?? '',
    dose: medication?.dose ?? '',
    instructions: medication?.instructions ?? '',
    picture: medication?.picture ?? null,
    frequencyKind: frequency?.kind ?? 'daily',
    days: frequency?.kind === 'weekdays' ? frequency.days : [],
    everyDays: frequency?.kind === 'interval' ? frequency.everyDays : 2,
    anchorDate: frequency?.kind === 'interval' ? frequency.anchorDate : today,
    times: medication?.times.length ? medication.times.map(({ time }) => time) : ['08:00'],
    hasStartDate: !!medication?.startDate,
    startDate: medication?.startDate ?? today,
    hasEndDate: !!medication?.endDate,
    endDate: medication?.endDate ?? today,
    tracksSupply: !!supply,
    supply: {
      unitCount: supply?.remainingCount ?? NaN,
      unitsPerDose: supply?.unitsPerDose ?? 1,
      refillThreshold: supply?.refillThreshold ?? 7,
    },
  };
}

/** A hidden field becomes null, so its content cannot block saving. */
function clearHiddenFields(values: MedicationFormValues) {
  const kind = values.frequencyKind;
  return {
    ...values,
    days: kind === 'weekdays' ? values.days : null,
    everyDays: kind === 'interval' ? values.everyDays : null,
    times: kind === 'asNeeded' ? null : values.times,
    startDate: values.hasStartDate && kind !== 'interval' ? values.startDate : null,
    endDate: values.hasEndDate ? values.endDate : null,
    supply: values.tracksSupply ? values.supply : null,
  };
}

const timesSchema = z
  .array(wallTimeSchema)
  .min(1)
  .max(MAX_DOSES_PER_DAY)
  .superRefine((times, context) => {
    const index = times.findIndex((time, timeIndex) => times.indexOf(time) < timeIndex);
    const params = { messageKey: 'health.medication.duplicateTime' };
    if (index >= 0) context.addIssue({ code: 'custom', path: [index], params });
  });

const { name, dose, instructions, picture } = healthEntities.medication.schema.shape;

const visibleFieldsSchema = z
  .object({
    name,
    dose,
    instructions,
    picture,
    frequencyKind: z.enum(FREQUENCY_KINDS),
    days: weekdaysSchema.min(1).nullable(),
    everyDays: intervalDaysSchema.nullable(),
    anchorDate: localDateSchema,
    times: timesSchema.nullable(),
    startDate: localDateSchema.nullable(),
    endDate: localDateSchema.nullable(),
    supply: healthEntities.medicationSupply.schema.omit({ countedAt: true }).nullable(),
  })
  .refine(
    ({ frequencyKind, anchorDate, startDate, endDate }) => {
      const firstDate = frequencyKind === 'interval' ? anchorDate : startDate;
      return firstDate === null || endDate === null || endDate >= firstDate;
    },
    { path: ['endDate'], params: { messageKey: 'health.medication.endBeforeStart' } },
  );

export const medicationFormSchema = z
  .custom<MedicationFormValues>()
  .transform<z.input<typeof visibleFieldsSchema>>(clearHiddenFields)
  .pipe(visibleFieldsSchema);

export type MedicationFormOutput = z.output<typeof medicationFormSchema>;

function buildFrequency(form: MedicationFormOutput): Medication['frequency'] {
  const { days, everyDays, anchorDate, times } = form;
  if (days) return { kind: 'weekdays', days: [...days].sort((a, b) => a - b) };
  if (everyDays) return { kind: 'interval', everyDays, anchorDate };
  return { kind: times ? 'daily' : 'asNeeded' };
}

export function buildMedication(
  medicationId: string,
  form: MedicationFormOutput,
  previous: Medication | null,
): Medication {
  return {
    name: form.name,
    dose: form.dose,
    instructions: form.instructions,
    picture: form.picture,
    frequency: buildFrequency(form),
    times: assignDoseSlots(medicationId, form.times ?? [], previous?.times ?? []),
    startDate: form.startDate,
    endDate: form.endDate,
    active: previous?.active ?? true,
    omittedDoseId: previous?.omittedDoseId ?? null,
  };
}
