import type { RecordEdit } from '@steady/domain/records/edits';
import type { SeededRandom } from './seeded-random';

export interface DemoDay {
  date: string;
  weekday: number;
  random: SeededRandom;
  /** An instant from the wall-clock `time` to `maxDelayMin` minutes after it. */
  drawInstant: (time: string, maxDelayMin: number) => number;
}

/** An edit with the instant at which the demo person makes it. */
export interface TimedEdit {
  at: number;
  edit: RecordEdit;
}

export const WORKDAYS = [1, 2, 3, 4, 5];
