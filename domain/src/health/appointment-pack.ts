import { loadSupportDetails } from '../profile/support-details';
import { toRecordRange } from '../records/range';
import type { RecordReader } from '../records/reader';
import type { Timeline } from '../schedule/timeline';
import type { Period } from '../time/local-date';
import { summarizeAdherence } from './adherence';
import { loadDoseHistory } from './dose-occurrences';
import { getMedicationState } from './medication-schedule';
import { loadMedications } from './medications';

export type AppointmentPack = Awaited<ReturnType<typeof loadAppointmentPack>>;

/** What a person gives to a professional, so it leaves out everything marked "Only me". */
export async function loadAppointmentPack(
  reader: RecordReader,
  zones: Timeline<string>,
  period: Period,
  now: number,
) {
  const [{ profile }, medications, doses, checkIns, logEntries] = await Promise.all([
    loadSupportDetails(reader),
    loadMedications(reader),
    loadDoseHistory(reader, zones, period),
    reader.list('emotionEntry', toRecordRange(period)),
    reader.list('dailyLog', toRecordRange(period)),
  ]);
  return {
    period,
    profile,
    medications: medications
      .map(({ medication }) => medication)
      .filter((medication) => getMedicationState(medication, period.lastDate) !== 'ended'),
    adherence: summarizeAdherence(doses, now),
    checkIns: checkIns.filter(({ onlyMe }) => !onlyMe),
    logEntries: logEntries.filter(({ onlyMe }) => !onlyMe),
  };
}
