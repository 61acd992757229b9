import type { EmotionEntry } from '../entities/emotions';
import { foldText } from '../fold-text';
import { getValueAt, type Timeline } from '../schedule/timeline';
import { getWeekday } from '../time/local-date';
import { getWallTime } from '../time/zone';

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';

/** A circumstance of a check-in that an emotion may go together with. */
export type Factor =
  | { kind: 'dayPart'; value: DayPart }
  | { kind: 'weekday'; value: number }
  | { kind: 'trigger' | 'behavior'; value: string };

function getDayPart(time: string): DayPart {
  if (time < '05:00' || time >= '22:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

function listFactors(entry: EmotionEntry, zones: Timeline<string>): Factor[] {
  const { at, date, trigger, behaviors } = entry;
  const factors: Factor[] = [
    { kind: 'dayPart', value: getDayPart(getWallTime(at, getValueAt(zones, at))) },
    { kind: 'weekday', value: getWeekday(date) },
    ...behaviors.map((value): Factor => ({ kind: 'behavior', value })),
  ];
  return trigger ? [...factors, { kind: 'trigger', value: trigger }] : factors;
}

export interface FactorGroup {
  factor: Factor;
  members: Set<EmotionEntry>;
}

/** Each factor that occurs in `entries`, with the entries that have it. */
export function groupByFactor(
  entries: readonly EmotionEntry[],
  zones: Timeline<string>,
): FactorGroup[] {
  const groups = new Map<string, FactorGroup>();
  for (const entry of entries) {
    for (const factor of listFactors(entry, zones)) {
      const key = foldText(`${factor.kind} ${factor.value}`);
      const group = groups.get(key) ?? { factor, members: new Set() };
      group.members.add(entry);
      groups.set(key, group);
    }
  }
  return [...groups.values()];
}
