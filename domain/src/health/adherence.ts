import { groupBy } from '../group-by';
import { computeScore, type Score } from '../schedule/score';
import {
  getDoseStatus,
  isScheduledDose,
  type DoseOccurrence,
  type DoseStatus,
} from './dose-occurrences';

/** As-needed doses are left out. */
export function computeAdherence(doses: DoseOccurrence[], now: number): Score {
  return computeScore(doses.filter(isScheduledDose).map((dose) => getDoseStatus(dose, now)));
}

interface AdherenceRow {
  name: string;
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** Null for a row of as-needed doses. */
  percent: number | null;
}

/** One row for each medication's settled doses. Its as-needed doses get a row of their own. */
export function summarizeAdherence(doses: DoseOccurrence[], now: number): AdherenceRow[] {
  const groups = groupBy(doses, (dose) => `${dose.medicationId}/${isScheduledDose(dose)}`);
  return [...groups.values()]
    .map((group) => {
      const countStatus = (status: DoseStatus) =>
        group.filter((dose) => getDoseStatus(dose, now) === status).length;
      return {
        name: [...new Set(group.map(({ medication }) => medication.name))].join(' / '),
        takenCount: countStatus('taken'),
        skippedCount: countStatus('skipped'),
        missedCount: countStatus('missed'),
        percent: computeAdherence(group, now).percent,
      };
    })
    .filter(({ takenCount, percent }) => takenCount > 0 || percent !== null)
    .sort((a, b) => a.name.localeCompare(b.name));
}
