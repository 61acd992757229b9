import { createFakeDevice } from '@steady/dev/device/fake-device';
import { buildRoutineEdits } from '@steady/dev/testing/routine-edits';
import { launchTestClient } from '@steady/dev/testing/test-client';
import { createTestClock } from '@steady/dev/testing/test-clock';
import { buildStepMarkEdit, getStepStatus } from '@steady/domain/routines/planned-step';
import { loadStepOccurrences } from '@steady/domain/routines/step-occurrences';
import { buildTodayAgenda, loadTodayRecords } from '@steady/domain/routines/today';
import { buildOccurrenceId } from '@steady/domain/schedule/occurrence';
import { computeScore } from '@steady/domain/schedule/score';
import { buildZoneTimeline } from '@steady/domain/schedule/timeline';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { getLocalDate, getWallTime, resolveWallTime } from '@steady/domain/time/zone';

export const THURSDAY = '2027-06-10';
export const FRIDAY = '2027-06-11';
export const SATURDAY = '2027-06-12';
const ZONE = 'Europe/Madrid';
export const ZONES = buildZoneTimeline([], ZONE);

function describeItem(item) {
  const title = item.step?.step.title ?? item.dose?.medication.name ?? item.appointment.title;
  return item.dueAt === null ? title : `${getWallTime(item.dueAt, ZONE)} ${title}`;
}

/** The app's real local store with no account and a clock of its own, on Thursday at 07:00 in Madrid. */
export async function launchRoutineClient() {
  const clock = createTestClock();
  const device = createFakeDevice({ apiUrl: '', clock, platform: 'ios' });
  const { reader, writeEdits } = await launchTestClient(device);
  const getToday = () => getLocalDate(clock.now(), ZONE);
  const loadOccurrences = (date) => loadStepOccurrences(reader, ZONES, getPeriodEndingOn(date, 1));

  return {
    clock,
    reader,
    writeEdits,
    setLocalTime: (date, time) =>
      clock.setTime(new Date(resolveWallTime(date, time, ZONE)).toISOString()),
    createRoutine: (routine) => writeEdits(buildRoutineEdits(routine)),
    updateRecord: (entity, id, data) => writeEdits([{ entity, id, data }]),
    markStep(stepId, status, date = getToday()) {
      const step = { id: buildOccurrenceId(stepId, date), stepId, date };
      return writeEdits([buildStepMarkEdit(step, status, clock.now())]);
    },
    /** Each scored step of `date`, as "08:00 Get dressed missed". */
    async describeSteps(date) {
      return (await loadOccurrences(date)).map(
        (step) =>
          `${describeItem({ step, dueAt: step.dueAt })} ${getStepStatus(step, clock.now())}`,
      );
    },
    async computePercent(date) {
      const steps = await loadOccurrences(date);
      return computeScore(steps.map((step) => getStepStatus(step, clock.now()))).percent;
    },
    async describeToday() {
      const records = await loadTodayRecords(reader, ZONES, getToday());
      const agenda = buildTodayAgenda(records, { now: clock.now(), zone: ZONE });
      return {
        current: agenda.current && describeItem(agenda.current),
        pending: agenda.pending.map(describeItem),
        untimed: agenda.untimed.map(describeItem),
        overdue: agenda.overdue.map(describeItem),
        finished: agenda.finished.map(describeItem),
        laterAppointment: agenda.laterAppointment?.title,
      };
    },
  };
}
