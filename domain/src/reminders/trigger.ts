import { SECOND_MS } from '../time/clock';

/** A date trigger nearer than this can be in the past by the time that the system reads it. */
export const MIN_LEAD_TIME_MS = 5 * SECOND_MS;

/** `time` is on the device's wall clock. `weekday` is 0 for Sunday. */
export type Trigger =
  | { type: 'date'; at: number }
  | { type: 'daily'; time: string }
  | { type: 'weekly'; weekday: number; time: string };
