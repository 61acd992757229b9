import type { RecordEdit } from '@steady/domain/records/edits';
import { buildOccurrenceId } from '@steady/domain/schedule/occurrence';
import { addDays } from '@steady/domain/time/local-date';
import { resolveWallTime } from '@steady/domain/time/zone';
import type { DemoDay, TimedEdit } from './demo-day';

const MEDICATIONS = [
  { id: 'vitamin-d', slotId: 'vitamin-d-0', name: 'Vitamin D', time: '08:00' },
  { id: 'melatonin', slotId: 'melatonin-0', name: 'Melatonin', time: '21:30' },
];
const DAILY_LOGS = [
  { text: 'Slept well and woke up before the alarm.', tags: ['Sleep'] },
  { text: 'Woke up twice in the night.', tags: ['Sleep'] },
  { text: 'Tried a new lunch. The texture was fine.', tags: ['Food'] },
  { text: 'Headache after the shop. It went away after quiet time.', tags: ['Pain'] },
];

export function buildMedicationEdits(): RecordEdit[] {
  return MEDICATIONS.map(({ id, slotId, name, time }) => ({
    entity: 'medication',
    id,
    data: {
      name,
      dose: '1 tablet',
      frequency: { kind: 'daily' },
      times: [{ slotId, time }],
      startDate: null,
      endDate: null,
      active: true,
    },
  }));
}

export function buildAppointmentEdit(today: string, zone: string): RecordEdit {
  const date = addDays(today, 2);
  return {
    entity: 'appointment',
    id: 'dentist',
    data: {
      title: 'Dentist',
      date,
      start: resolveWallTime(date, '15:00', zone),
      place: 'High Street',
      notes: 'A check-up. It takes about 20 minutes.',
      reminderMin: 60,
      steps: ['Give my name at the desk', 'Wait with my headphones on', 'Sit in the chair'],
      questions: ['Can you tell me before you start each part?'],
    },
  };
}

export function generateDoseMarks({ date, random, drawInstant }: DemoDay): TimedEdit[] {
  return MEDICATIONS.filter(() => random.drawBoolean(0.93)).map(({ id, slotId, time }) => {
    const at = drawInstant(time, 20);
    const data = { medicationId: id, slotId, date, status: 'taken', at } as const;
    return { at, edit: { entity: 'doseRecord', id: buildOccurrenceId(slotId, date), data } };
  });
}

export function generateDailyLog({ date, random, drawInstant }: DemoDay): TimedEdit[] {
  if (!random.drawBoolean(0.35)) return [];
  const at = drawInstant('20:00', 60);
  const data = { ...random.drawItem(DAILY_LOGS), date, at, onlyMe: false };
  return [{ at, edit: { entity: 'dailyLog', id: date, data } }];
}
