import type { EntityData } from '../entities/registry';
import { countDaysBetween, getWeekday } from '../time/local-date';

export type Medication = EntityData<'medication'>;

export type MedicationState = 'current' | 'paused' | 'notStarted' | 'ended';

export function getMedicationState(medication: Medication, date: string): MedicationState {
  const { active, startDate, endDate } = medication;
  if (endDate !== null && date > endDate) return 'ended';
  if (!active) return 'paused';
  return startDate !== null && date < startDate ? 'notStarted' : 'current';
}

export function isScheduledOn(medication: Medication, date: string): boolean {
  if (getMedicationState(medication, date) !== 'current') return false;
  const { frequency } = medication;
  switch (frequency.kind) {
    case 'daily':
      return true;
    case 'weekdays':
      return frequency.days.includes(getWeekday(date));
    case 'interval': {
      const dayCount = countDaysBetween(frequency.anchorDate, date);
      return dayCount >= 0 && dayCount % frequency.everyDays === 0;
    }
    case 'asNeeded':
      return false;
  }
}

export function isAvailableAsNeeded(medication: Medication, date: string): boolean {
  return (
    medication.frequency.kind === 'asNeeded' && getMedicationState(medication, date) === 'current'
  );
}
