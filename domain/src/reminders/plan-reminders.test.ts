import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getWeekday, listDates } from '../time/local-date';
import { buildWallTime } from '../time/wall-time';
import { getLocalDate, resolveWallTime } from '../time/zone';
import { getPlanWindow, planReminders } from './plan-reminders';

const ZONE = 'Europe/Madrid';
const createWindow = (date, time) => getPlanWindow(resolveWallTime(date, time, ZONE), ZONE);
const THURSDAY = createWindow('2027-06-10', '07:00');

const listWindowDates = ({ now, lastDate }) =>
  listDates({ firstDate: getLocalDate(now, ZONE), lastDate });
const isWorkday = (date) => ![0, 6].includes(getWeekday(date));
const listHalfHours = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildWallTime(8 + Math.floor(index / 2), (index % 2) * 30),
  );

function buildSeries(kind, time, dates = listWindowDates(THURSDAY)) {
  const slot = {
    kind,
    ownerId: 'sam',
    recordId: kind,
    slotId: `${kind}-${time}`,
    name: kind,
    time,
  };
  return dates.map((date) => ({
    ...slot,
    date,
    fireAt: resolveWallTime(date, time, ZONE),
    expiresAt: Infinity,
  }));
}

function buildWorkdaySteps(count) {
  const dates = listWindowDates(THURSDAY).filter(isWorkday);
  return listHalfHours(count).flatMap((time) => buildSeries('step', time, dates));
}

const buildPlan = (reminders, platform = 'ios', window = THURSDAY) =>
  planReminders({ reminders, changesAfterWindow: false }, window, platform);
const listTriggers = ({ notifications }) => notifications.map(({ trigger }) => trigger);

function listFiringTimes(trigger, window) {
  if (trigger.type === 'date') return [trigger.at];
  return listWindowDates(window)
    .filter((date) => trigger.type === 'daily' || getWeekday(date) === trigger.weekday)
    .map((date) => resolveWallTime(date, trigger.time, ZONE));
}

test('a time used every day takes one trigger and needs no renewal', () => {
  const plan = buildPlan(buildSeries('dose', '09:00'));
  expect(listTriggers(plan)).toEqual([{ type: 'daily', time: '09:00' }]);
  expect(plan.renewAt).toBeNull();
});

test('a time used on workdays takes one weekly trigger for each', () => {
  expect(listTriggers(buildPlan(buildWorkdaySteps(1)))).toEqual(
    [4, 5, 1, 2, 3].map((weekday) => ({ type: 'weekly', weekday, time: '08:00' })),
  );
});

test('a step and a dose in the same minute share a notification, dose first', () => {
  const { notifications } = buildPlan([
    ...buildSeries('step', '09:00'),
    ...buildSeries('dose', '09:00'),
  ]);
  expect(notifications.map(({ reminders }) => reminders.map(({ kind }) => kind))).toEqual([
    ['dose', 'step'],
  ]);
});

test('a time in the repeated autumn hour gets a date trigger at its first instant', () => {
  const window = createWindow('2027-10-30', '12:00');
  const plan = buildPlan(
    buildSeries('dose', '02:30', listWindowDates(window).slice(1)),
    'ios',
    window,
  );
  expect(listTriggers(plan)[0]).toEqual({ type: 'date', at: Date.parse('2027-10-31T00:30Z') });
});

test('over the iOS limit, renewal replaces the first reminder that does not fit', () => {
  const plan = buildPlan(buildWorkdaySteps(30));
  expect(plan.notifications).toHaveLength(59);
  expect(plan.renewAt).toBe(resolveWallTime('2027-06-11', '22:30', ZONE));
});

test('over the iOS limit, a dose that shares its minute with a step keeps a daily trigger', () => {
  const plan = buildPlan([...buildWorkdaySteps(30), ...buildSeries('dose', '21:00')]);
  expect(listTriggers(plan)).toContainEqual({ type: 'daily', time: '21:00' });
});

test('30 workday steps fit Android with no renewal', () => {
  const plan = buildPlan(buildWorkdaySteps(30), 'android');
  expect(plan.notifications).toHaveLength(150);
  expect(plan.renewAt).toBeNull();
});

test('a browser gets date triggers only', () => {
  const types = listTriggers(buildPlan(buildSeries('dose', '09:00'), 'web')).map(
    ({ type }) => type,
  );
  expect(new Set(types)).toEqual(new Set(['date']));
});

test('any plan fires once for each reminder before renewal, and for nothing else', () => {
  const seriesArbitrary = fc.record({
    kind: fc.constantFrom('dose', 'step'),
    hour: fc.integer({ min: 0, max: 23 }),
    weekdays: fc.oneof(fc.constant([0, 1, 2, 3, 4, 5, 6]), fc.subarray([0, 1, 2, 3, 4, 5, 6])),
    markedDayIndexes: fc.array(fc.integer({ min: 0, max: 14 }), { maxLength: 2 }),
  });
  const property = fc.property(
    fc.uniqueArray(seriesArbitrary, {
      maxLength: 24,
      size: 'max',
      selector: ({ kind, hour }) => kind + hour,
    }),
    fc.constantFrom('2027-03-25', '2027-06-10', '2027-10-28'),
    fc.constantFrom('00:10', '09:30', '23:50'),
    (allSeries, today, time) => {
      const window = createWindow(today, time);
      const reminders = allSeries.flatMap(({ kind, hour, weekdays, markedDayIndexes }) => {
        const dates = listWindowDates(window).filter(
          (date, index) => weekdays.includes(getWeekday(date)) && !markedDayIndexes.includes(index),
        );
        return buildSeries(kind, buildWallTime(hour, 0), dates);
      });
      const { notifications, renewAt } = buildPlan(reminders, 'ios', window);
      const firings = notifications.flatMap(({ trigger, reminders: covered }) =>
        listFiringTimes(trigger, window).flatMap((fireAt) =>
          covered.map(({ slotId }) => ({ slotId, fireAt })),
        ),
      );
      const listKeys = (items, before = Infinity) =>
        items
          .filter(({ fireAt }) => fireAt > window.now && fireAt < before)
          .map(({ slotId, fireAt }) => `${fireAt} ${slotId}`)
          .sort();

      expect(notifications.length).toBeLessThan(60);
      expect(listKeys(firings, renewAt ?? Infinity)).toEqual(
        listKeys(reminders, renewAt ?? Infinity),
      );
      const expectedKeys = new Set(listKeys(reminders));
      expect(listKeys(firings).filter((key) => !expectedKeys.has(key))).toEqual([]);
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 80 });
});
