import { Temporal } from 'temporal-polyfill';
import { describe, expect, test } from 'vitest';
import { getPeriodEndingOn } from './local-date';
import { getLocalDate, getWallTime, isTimeZone, resolveWallTime } from './zone';

test.each([
  ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['Europe/Madrid', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
  ['America/Santiago', '2027-09-05', '00:00', '2027-09-05T04:00Z'],
  ['Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-02T15:45Z'],
])('a time in the gap moves forward by the gap in %s', (zone, date, time, expected) => {
  expect(resolveWallTime(date, time, zone)).toBe(Date.parse(expected));
});

test.each([
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
  ['Europe/Madrid', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
  ['America/Santiago', '2027-04-03', '23:30', '2027-04-04T02:30Z'],
  ['Australia/Lord_Howe', '2027-04-04', '01:45', '2027-04-03T14:45Z'],
])('a repeated time resolves to its first instant in %s', (zone, date, time, expected) => {
  expect(resolveWallTime(date, time, zone)).toBe(Date.parse(expected));
});

test("a 7-day period ends on the date in the owner's zone", () => {
  const today = getLocalDate(Date.parse('2027-06-11T03:00Z'), 'America/Mexico_City');
  expect(getPeriodEndingOn(today, 7)).toEqual({ firstDate: '2027-06-04', lastDate: '2027-06-10' });
});

test.each(['Europe/Madrid', 'UTC', 'Asia/Calcutta', 'Asia/Kolkata', 'CET', '+05:30'])(
  '%s is a zone',
  (zone) => {
    expect(isTimeZone(zone)).toBe(true);
  },
);

test.each(['', 'Mars/Olympus', 'BST', 'ist', '2027-01-01T00:00Z'])('%j is not a zone', (zone) => {
  expect(isTimeZone(zone)).toBe(false);
});

/** Each half hour from 2 hours before to 2 hours after the zone's next 8 transitions. */
function listTimesNearTransitions(zone: string, startDate: string): Temporal.ZonedDateTime[] {
  let transition = Temporal.PlainDate.from(startDate).toZonedDateTime(zone);
  return Array.from({ length: 8 }).flatMap(() => {
    transition = transition.getTimeZoneTransition('next') ?? transition;
    return Array.from({ length: 9 }, (_, index) => transition.add({ minutes: 30 * index - 120 }));
  });
}

describe.each([
  ['Europe/Madrid', '2026-01-01'],
  ['America/St_Johns', '2026-01-01'],
  ['America/Santiago', '2026-01-01'],
  ['Africa/Casablanca', '2020-01-01'],
  ['Australia/Lord_Howe', '2026-01-01'],
  ['Pacific/Chatham', '2026-01-01'],
  ['Pacific/Apia', '2011-01-01'],
  ['Asia/Kathmandu', '1985-01-01'],
  ['-03:30', '2026-01-01'],
])('near the transitions of %s', (zone, startDate) => {
  const times = listTimesNearTransitions(zone, startDate);

  test('an instant has the wall time that Temporal gives', () => {
    const actual = times.map(
      ({ epochMilliseconds: instant }) =>
        `${getLocalDate(instant, zone)}T${getWallTime(instant, zone)}:00`,
    );
    expect(actual).toEqual(times.map((time) => time.toPlainDateTime().toString()));
  });

  test('a wall time has the instant that Temporal gives', () => {
    // Adding to the wall time reaches into the gaps.
    const wallTimes = times.map((time) => time.toPlainDateTime().add({ minutes: 40 }));
    const actual = wallTimes.map((time) =>
      resolveWallTime(time.toPlainDate().toString(), time.toPlainTime().toString(), zone),
    );
    expect(actual).toEqual(wallTimes.map((time) => time.toZonedDateTime(zone).epochMilliseconds));
  });
});
