import { describe, expect, test } from 'vitest';
import { getUnmarkedStatus, resolveOccurrence } from './occurrence';

const MADRID = 'Europe/Madrid';
const MEXICO_CITY = 'America/Mexico_City';

function buildTimeline(initial, changes = {}) {
  const versions = Object.entries(changes).map(([at, value]) => ({ from: Date.parse(at), value }));
  return [{ from: -Infinity, value: initial }, ...versions];
}

/** Describes the occurrences of 9, 10 and 11 June 2027. */
function describeOccurrences(schedule, zones = buildTimeline(MADRID), markedAt = undefined) {
  return ['2027-06-09', '2027-06-10', '2027-06-11'].map((date) => {
    const planSlot = (time) => time && { time, dayOffset: 0 };
    const resolved = resolveOccurrence({ date, schedule, zones, planSlot, markedAt });
    if (!resolved) return null;
    const dueAt = new Date(resolved.dueAt).toISOString().slice(5, 16);
    return resolved.isScored ? dueAt : `${dueAt} unscored`;
  });
}

describe('history', () => {
  test('an edit leaves what was already due', () => {
    const schedule = buildTimeline('08:00', { '2027-06-10T10:00Z': '20:00' });
    expect(describeOccurrences(schedule)).toEqual(['06-09T06:00', '06-10T06:00', '06-11T18:00']);
  });

  test('a deletion keeps the past', () => {
    const schedule = buildTimeline('08:00', { '2027-06-10T10:00Z': null });
    expect(describeOccurrences(schedule)).toEqual(['06-09T06:00', '06-10T06:00', null]);
  });

  test('an edit moves what is not yet due', () => {
    const schedule = buildTimeline('14:00', { '2027-06-10T11:00Z': '15:30' });
    expect(describeOccurrences(schedule)[1]).toBe('06-10T13:30');
  });

  test('a schedule created at midday is unscored that morning and absent before', () => {
    const schedule = buildTimeline(null, { '2027-06-10T12:00Z': '08:00' });
    expect(describeOccurrences(schedule)).toEqual([null, '06-10T06:00 unscored', '06-11T06:00']);
  });

  test('a mistyped past time can be corrected to later the same day', () => {
    const changes = { '2027-06-10T12:00Z': '08:00', '2027-06-10T12:01Z': '20:00' };
    expect(describeOccurrences(buildTimeline(null, changes))[1]).toBe('06-10T18:00');
  });

  test('an early mark keeps its occurrence through a deletion', () => {
    const schedule = buildTimeline('20:00', { '2027-06-10T17:30Z': null });
    const markedAt = Date.parse('2027-06-10T17:00Z');
    expect(describeOccurrences(schedule, undefined, markedAt)[1]).toBe('06-10T18:00');
  });

  test('travel west does not repeat an occurrence', () => {
    const zones = buildTimeline(MADRID, { '2027-06-10T23:30Z': MEXICO_CITY });
    const expected = ['06-09T18:00', '06-10T18:00', '06-12T02:00'];
    expect(describeOccurrences(buildTimeline('20:00'), zones)).toEqual(expected);
  });

  test('travel east leaves a skipped-over occurrence unscored', () => {
    const zones = buildTimeline(MEXICO_CITY, { '2027-06-10T11:00Z': MADRID });
    const expected = ['06-09T14:00', '06-10T06:00 unscored', '06-11T06:00'];
    expect(describeOccurrences(buildTimeline('08:00'), zones)).toEqual(expected);
  });
});

describe('status', () => {
  test.each([
    ['2027-06-10T06:00Z', '2027-06-10T05:59:59Z', 'upcoming'],
    ['2027-06-10T06:00Z', '2027-06-10T07:00:00Z', 'due'],
    ['2027-06-10T06:00Z', '2027-06-10T07:00:01Z', 'missed'],
    ['2027-06-10T06:00Z', '2027-06-10T07:01:00Z', 'missed'],
    ['2027-03-14T06:45Z', '2027-03-14T07:15:00Z', 'due'],
    ['2027-10-31T00:30Z', '2027-10-31T01:31:00Z', 'missed'],
    ['2027-06-10T21:30Z', '2027-06-10T22:15:00Z', 'due'],
  ])('due at %s, at %s it is %s', (dueAt, now, expected) => {
    const occurrence = { dueAt: Date.parse(dueAt), isScored: true };
    expect(getUnmarkedStatus(occurrence, Date.parse(now))).toBe(expected);
  });

  test('an unscored occurrence is never missed', () => {
    expect(getUnmarkedStatus({ dueAt: 0, isScored: false }, Date.now())).toBe('unscored');
  });
});
