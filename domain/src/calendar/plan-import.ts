import { APPOINTMENT_LIMITS } from '../entities/health';
import type { EntityData } from '../entities/registry';
import { truncateText } from '../fields';
import { groupBy } from '../group-by';
import { DEFAULT_REMINDER_MIN, type Appointment } from '../health/appointments';
import type { RecordEdit } from '../records/edits';
import { addDays, type Period } from '../time/local-date';
import { mapPausably, type Pausable } from '../time/pausable';
import { buildAppointmentId, buildSeriesId, hashText } from './appointment-ids';
import { compareOccurrences, type CalendarOccurrence, type CalendarSeries } from './read-series';

type AppointmentData = EntityData<'appointment'>;

/** `before` is null for a new appointment, and `after` for a removed one. */
export interface AppointmentChange {
  id: string;
  before: AppointmentData | null;
  after: AppointmentData | null;
}

export interface SeriesPlan {
  seriesId: string;
  status: 'new' | 'changed' | 'cancelled' | 'unchanged';
  firstAppointment: AppointmentData;
  appointmentCount: number;
  hasUnknownZone: boolean;
  isShortened: boolean;
  changes: AppointmentChange[];
}

interface PlanOptions {
  period: Period;
  /** For an event with no SUMMARY. */
  defaultTitle: string;
}

const IMPORT_DAYS_AHEAD = 731;
const EARLIEST_IMPORT_DATE = '1971-01-01';
const TEXT_FIELDS = ['title', 'place', 'notes'] as const;
const FILE_FIELDS = [...TEXT_FIELDS, 'start', 'durationMin'] as const;

export function getImportPeriod(today: string, includesPast: boolean): Period {
  return {
    firstDate: includesPast ? EARLIEST_IMPORT_DATE : today,
    lastDate: addDays(today, IMPORT_DAYS_AHEAD),
  };
}

/** The file decides title, time and place. What the user added to `stored` is kept. */
function mergeOccurrence(
  occurrence: CalendarOccurrence,
  stored: Appointment | undefined,
  seriesId: string,
): AppointmentData {
  const { date, start, durationMin } = occurrence;
  const fileNotes = truncateText(occurrence.notes, APPOINTMENT_LIMITS.notes);
  const hasOwnNotes = !!stored?.notes && hashText(stored.notes) !== stored.importedNotesHash;
  const reminderMin = occurrence.reminderMin ?? (start === null ? 0 : DEFAULT_REMINDER_MIN);
  return {
    reminderMin: Math.min(reminderMin, APPOINTMENT_LIMITS.reminderMin),
    steps: [],
    questions: [],
    onlyMe: occurrence.isPrivate,
    seriesId,
    ...stored,
    title: truncateText(occurrence.title, APPOINTMENT_LIMITS.title),
    place: truncateText(occurrence.place, APPOINTMENT_LIMITS.place),
    notes: hasOwnNotes ? stored.notes : fileNotes,
    importedNotesHash: hasOwnNotes || !fileNotes ? null : hashText(fileNotes),
    date,
    start,
    durationMin,
  };
}

function isChanged({ before, after }: AppointmentChange): boolean {
  if (!before || !after) return true;
  const isAllDayMoved = after.start === null && before.date !== after.date;
  return isAllDayMoved || FILE_FIELDS.some((field) => before[field] !== after[field]);
}

function getStatus(changes: AppointmentChange[]): SeriesPlan['status'] {
  if (changes.every(({ before }) => !before)) return 'new';
  if (changes.every(({ after }) => !after)) return 'cancelled';
  return changes.some(isChanged) ? 'changed' : 'unchanged';
}

/** What importing each series would change. It writes nothing, so it also serves the preview. */
export function* planImport(
  seriesList: CalendarSeries[],
  storedAppointments: Appointment[],
  { period, defaultTitle }: PlanOptions,
): Pausable<SeriesPlan[]> {
  const storedById = new Map(storedAppointments.map((stored) => [stored.id, stored]));
  const storedBySeries = groupBy(storedAppointments, ({ id, seriesId }) => seriesId ?? id);

  function listChanges(series: CalendarSeries, seriesId: string): AppointmentChange[] {
    const toId = (key: string) => buildAppointmentId(seriesId, key);
    const presentIds = new Set(series.occurrences.map(({ key }) => toId(key)));
    const absentIds = new Set(series.absentKeys.map(toId));
    const storedSeries = storedBySeries.get(seriesId) ?? [];
    const isPrivateSeries = storedSeries.length > 0 && storedSeries.every(({ onlyMe }) => onlyMe);
    const removed = storedSeries
      .filter(({ date }) => date >= period.firstDate && date <= period.lastDate)
      .filter(({ id }) => (series.isComplete ? !presentIds.has(id) : absentIds.has(id)));
    // A series that moves to another time of day gets new ids. The user's additions follow by date.
    const removedByDate = new Map(removed.map((stored) => [stored.date, stored]));

    return [
      ...series.occurrences.map((occurrence) => {
        const id = toId(occurrence.key);
        const before = storedById.get(id) ?? null;
        const title = occurrence.title || defaultTitle;
        const isPrivate = occurrence.isPrivate || isPrivateSeries;
        const after = mergeOccurrence(
          { ...occurrence, title, isPrivate },
          before ?? removedByDate.get(occurrence.date),
          seriesId,
        );
        return { id, before, after };
      }),
      ...removed.map((before) => ({ id: before.id, before, after: null })),
    ];
  }

  const plans = yield* mapPausably(seriesList, (series): SeriesPlan | [] => {
    const seriesId = buildSeriesId(series.uid);
    const changes = listChanges(series, seriesId);
    const firstAppointment = changes[0]?.after ?? changes[0]?.before;
    if (!firstAppointment) return [];
    return {
      seriesId,
      status: getStatus(changes),
      firstAppointment,
      appointmentCount: series.occurrences.length || changes.length,
      hasUnknownZone: series.hasUnknownZone,
      isShortened: series.occurrences.some((occurrence) =>
        TEXT_FIELDS.some((field) => occurrence[field].length > APPOINTMENT_LIMITS[field]),
      ),
      changes: changes.filter(isChanged),
    };
  });
  return plans.flat().sort((a, b) => compareOccurrences(a.firstAppointment, b.firstAppointment));
}

/** With `onlyMe`, every appointment that the import adds is hidden from caregivers. */
export function buildImportEdits(plans: SeriesPlan[], onlyMe: boolean) {
  const changes = plans.flatMap((plan) => plan.changes);
  const toEdit = (id: string, data: AppointmentData | null): RecordEdit => ({
    entity: 'appointment',
    id,
    data,
  });
  return {
    edits: changes.map(({ id, before, after }) =>
      toEdit(id, after && onlyMe && !before ? { ...after, onlyMe } : after),
    ),
    undoEdits: changes.map(({ id, before }) => toEdit(id, before)),
  };
}
