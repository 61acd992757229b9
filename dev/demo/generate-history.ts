import type { RecordEdit } from '@steady/domain/records/edits';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { getPeriodEndingOn, getWeekday, listDates } from '@steady/domain/time/local-date';
import { getLocalDate, resolveWallTime } from '@steady/domain/time/zone';
import { getRetentionStart } from '@steady/domain/location/recording-rules';
import { getMinuteOfDay } from '@steady/domain/time/wall-time';
import { generateAppUse, generateChat } from './demo-activity';
import type { DemoDay, TimedEdit } from './demo-day';
import { generateCheckIns } from './demo-emotions';
import {
  buildAppointmentEdit,
  buildMedicationEdits,
  generateDailyLog,
  generateDoseMarks,
} from './demo-health';
import { buildLocationSwitchEdit, generateLocationPoints } from './demo-location';
import { buildRoutineEdits, generateStepMarks } from './demo-routines';
import { SUPPORT_EDITS } from './demo-support';
import { createSeededRandom, type SeededRandom } from './seeded-random';

export interface HistoryOptions {
  /** Today and the days before it. */
  dayCount: number;
  seed: number;
  now: number;
  zone: string;
}

interface History {
  startedAt: number;
  /** Routines, medications and the profile. They must be stamped `startedAt` to have a past. */
  setupEdits: RecordEdit[];
  dailyEdits: RecordEdit[];
}

function createDemoDay(date: string, zone: string, random: SeededRandom): DemoDay {
  // Resolving a zone is slow. Clocks change at night, so every waking hour has the offset of noon.
  const noon = resolveWallTime(date, '12:00', zone);
  function drawInstant(time: string, maxDelayMin: number): number {
    const minutesFromNoon = getMinuteOfDay(time) - getMinuteOfDay('12:00');
    return noon + (minutesFromNoon + random.drawInteger(0, maxDelayMin)) * MINUTE_MS;
  }
  return { date, weekday: getWeekday(date), random, drawInstant };
}

function generateDay(day: DemoDay, now: number): TimedEdit[] {
  return [
    ...generateStepMarks(day),
    ...generateDoseMarks(day),
    ...generateDailyLog(day),
    ...generateCheckIns(day),
    ...generateChat(day),
    generateAppUse(day),
    ...generateLocationPoints(day).filter(({ at }) => at >= getRetentionStart([], now)),
  ].filter(({ at }) => at < now);
}

/** One fictional person's records up to `now`. The same options give the same records. */
export function generateHistory({ dayCount, seed, now, zone }: HistoryOptions): History {
  const random = createSeededRandom(seed);
  const period = getPeriodEndingOn(getLocalDate(now, zone), dayCount);
  const startedAt = resolveWallTime(period.firstDate, '00:00', zone);
  return {
    startedAt,
    setupEdits: [
      ...SUPPORT_EDITS,
      ...buildRoutineEdits(),
      ...buildMedicationEdits(),
      buildAppointmentEdit(period.lastDate, zone),
      buildLocationSwitchEdit('enabled', startedAt),
    ],
    dailyEdits: [
      ...listDates(period)
        .flatMap((date) => generateDay(createDemoDay(date, zone, random), now))
        .map(({ edit }) => edit),
      // The phone that recorded the points does not exist, so recording ends with the history.
      buildLocationSwitchEdit('disabled', now),
    ],
  };
}
