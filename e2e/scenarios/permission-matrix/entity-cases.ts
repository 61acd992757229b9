import { TEST_START_TIME } from '@steady/dev/testing/test-clock';
import { HOUR_MS } from '@steady/domain/time/clock';
import { FULL_ACCESS, listHolders } from './actors';

const ROUTINES = listHolders('routinesView', 'routinesEdit');
const HEALTH = listHolders('health', 'recordDoses');

/** Who reads each entity, and who writes it. A new entity fails the matrix until it is listed. */
export const ENTITY_ACCESS = {
  preferences: { readers: FULL_ACCESS, writers: FULL_ACCESS },
  zoneChange: {
    readers: [...ROUTINES, 'health', 'recordDoses', 'emotions', 'activity', 'location'],
    writers: FULL_ACCESS,
  },
  routine: { readers: ROUTINES, writers: listHolders('routinesEdit') },
  routineRevision: { readers: ROUTINES, writers: FULL_ACCESS },
  routineStep: { readers: ROUTINES, writers: listHolders('routinesEdit') },
  routineStepRevision: { readers: ROUTINES, writers: FULL_ACCESS },
  stepCompletion: { readers: ROUTINES, writers: FULL_ACCESS },
  oneOffTask: { readers: ROUTINES, writers: FULL_ACCESS },
  routineAdjustment: { readers: ROUTINES, writers: FULL_ACCESS },
  lowEnergyDay: { readers: ROUTINES, writers: FULL_ACCESS },
  routineHistoryStart: { readers: ROUTINES, writers: FULL_ACCESS },
  routineChangeReview: { readers: FULL_ACCESS, writers: FULL_ACCESS },
  medication: { readers: HEALTH, writers: FULL_ACCESS },
  medicationRevision: { readers: HEALTH, writers: FULL_ACCESS },
  medicationSupply: { readers: HEALTH, writers: FULL_ACCESS },
  doseHistoryCutoff: { readers: HEALTH, writers: FULL_ACCESS },
  doseRecord: { readers: HEALTH, writers: listHolders('recordDoses') },
  doseConflict: { readers: HEALTH, writers: FULL_ACCESS },
  doseSnooze: { readers: HEALTH, writers: FULL_ACCESS },
  appointment: { readers: HEALTH, writers: FULL_ACCESS },
  dailyLog: { readers: HEALTH, writers: FULL_ACCESS },
  emotionEntry: { readers: listHolders('emotions'), writers: FULL_ACCESS },
  calmSession: { readers: listHolders('emotions'), writers: FULL_ACCESS },
  appUse: { readers: FULL_ACCESS, writers: FULL_ACCESS },
  profile: { readers: listHolders('supportDetails'), writers: FULL_ACCESS },
  crisisContact: { readers: listHolders('supportDetails'), writers: FULL_ACCESS },
  emergencySettings: { readers: FULL_ACCESS, writers: FULL_ACCESS },
  card: { readers: FULL_ACCESS, writers: FULL_ACCESS },
  cardGroup: { readers: FULL_ACCESS, writers: FULL_ACCESS },
  deletedStarterCard: { readers: FULL_ACCESS, writers: FULL_ACCESS },
  cardSettings: { readers: FULL_ACCESS, writers: FULL_ACCESS },
  locationEvent: { readers: FULL_ACCESS, writers: FULL_ACCESS },
  locationPoint: { readers: listHolders('location'), writers: FULL_ACCESS },
  chatMessage: { readers: FULL_ACCESS, writers: FULL_ACCESS },
};

/** An hour after the links are made, because location is shared only from its grant. */
export const SAMPLE_TIME = TEST_START_TIME + HOUR_MS;

const date = '2027-06-10';
const at = SAMPLE_TIME;
const routine = { name: 'Morning', days: [4], active: true };
const activity = {
  title: 'Shower',
  time: null,
  durationMin: 5,
  picture: null,
  reminder: false,
  essential: false,
};
const routineStep = { ...activity, routineId: 'self', order: 0 };
const medication = {
  name: 'Examplol',
  dose: '',
  frequency: { kind: 'asNeeded' },
  times: [],
  startDate: null,
  endDate: null,
  active: true,
};
const doseMark = { authorId: 'self', status: 'taken', at };
const buildRevision = (after) => ({ recordId: 'self', at, before: null, after });

/** Valid data for each entity. */
export const SAMPLES = {
  preferences: { language: 'en' },
  zoneChange: { zone: 'Europe/Madrid', from: at },
  routine,
  routineRevision: buildRevision(routine),
  routineStep,
  routineStepRevision: buildRevision(routineStep),
  stepCompletion: { stepId: 'self', date, status: 'done', at },
  oneOffTask: { ...activity, date, plannedAt: at },
  routineAdjustment: { routineId: 'self', date },
  lowEnergyDay: { date },
  routineHistoryStart: { date },
  routineChangeReview: { reviewedUntil: at },
  medication,
  medicationRevision: buildRevision(medication),
  medicationSupply: { unitCount: 9, countedAt: at, unitsPerDose: 1, refillThreshold: 2 },
  doseHistoryCutoff: { firstDate: date },
  doseRecord: { medicationId: 'self', slotId: null, date, status: 'taken', at },
  doseConflict: { medicationId: 'self', date, marks: [doseMark, doseMark] },
  doseSnooze: { medicationId: 'self', date, until: at },
  appointment: { title: 'Dentist', date, start: at, place: '', notes: '', reminderMin: null },
  dailyLog: { date, at, text: 'Slept well', tags: [], onlyMe: false },
  emotionEntry: {
    date,
    at,
    emotion: 'sad',
    intensity: 2,
    trigger: '',
    behaviors: [],
    note: '',
    onlyMe: false,
  },
  calmSession: { activity: 'timer', date, startedAt: at, durationSec: 60, afterRating: 3 },
  appUse: { date, visitCount: 1 },
  profile: { allergies: 'Nuts' },
  crisisContact: { name: 'Mum', phone: '07700 900123', order: 0 },
  emergencySettings: { countryCode: 'ES' },
  card: { text: 'Too loud', color: 'blue', picture: null, groupId: null, order: 0 },
  cardGroup: { name: 'Work', order: 0 },
  deletedStarterCard: { cardId: 'yes' },
  cardSettings: { speaksOnTap: false },
  locationEvent: { kind: 'enabled', at: TEST_START_TIME, sourceDeviceId: 'phone' },
  locationPoint: { at, lat: 40.4, lng: -3.7, accuracyM: 20 },
  chatMessage: { role: 'user', channel: 'chat', date, at, language: 'en', text: 'Hello' },
};

/** A PNG of one pixel. */
export const SAMPLE_IMAGE =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWPo6OgAAAM0AZmUse0HAAAAAElFTkSuQmCC';
