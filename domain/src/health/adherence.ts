import { computeScore, type Score } from '../schedule/score';
import { getDoseStatus, isScheduledDose, type DoseOccurrence } from './dose-occurrences';

/** As-needed doses are left out. */
export function computeAdherence(doses: DoseOccurrence[], now: number): Score {
  return computeScore(doses.filter(isScheduledDose).map((dose) => getDoseStatus(dose, now)));
}
