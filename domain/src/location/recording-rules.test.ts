import { expect, test } from 'vitest';
import {
  findRecordingDeviceId,
  getRetentionStart,
  getSharingStart,
  selectRecordablePoints,
} from './recording-rules';

const toInstant = (time) => Date.parse(`2027-06-10T${time}Z`);
const buildEvent = (kind, time, sourceDeviceId = 'phone') => ({
  kind,
  at: toInstant(time),
  sourceDeviceId,
});

/** Recording is on from 09:00, and it is now 12:00. */
function selectTimes(times, { events = [], storedTimes = [] } = {}) {
  return selectRecordablePoints(
    times.map((time) => ({ time, at: toInstant(time) })),
    {
      events: [buildEvent('enabled', '09:00'), ...events],
      storedInstants: storedTimes.map(toInstant),
      now: toInstant('12:00'),
    },
  ).map(({ time }) => time);
}

test('the 15 minutes run from the last point that was kept', () => {
  const times = ['10:00', '10:14:59', '10:15', '10:29:59', '10:30'];
  expect(selectTimes(times)).toEqual(['10:00', '10:15', '10:30']);
});

test('nothing is kept from the instant that recording is turned off', () => {
  const events = [buildEvent('disabled', '10:15')];
  expect(selectTimes(['10:00', '10:15', '11:15'], { events })).toEqual(['10:00']);
});

test('a cached fix from before recording was turned on is dropped', () => {
  expect(selectTimes(['08:59:59', '09:00'])).toEqual(['09:00']);
});

test('a late point keeps its distance from later stored points too', () => {
  expect(selectTimes(['10:50', '10:30'], { storedTimes: ['11:00'] })).toEqual(['10:30']);
});

test('deleting the history drops points up to that instant and leaves recording on', () => {
  const events = [buildEvent('cleared', '10:00')];
  expect(selectTimes(['09:30', '10:00', '10:00:01'], { events })).toEqual(['10:00:01']);
});

test('a point dated in the future is dropped', () => {
  expect(selectTimes(['12:05'])).toEqual([]);
});

test('turning recording on from a second device moves it there', () => {
  const events = [buildEvent('enabled', '10:00', 'tablet'), buildEvent('enabled', '09:00')];
  expect(findRecordingDeviceId(events)).toBe('tablet');
});

test.each([
  ['2027-03-11T11:59:59Z', { isStored: false, isShared: false }],
  ['2027-03-11T12:00:00Z', { isStored: true, isShared: false }],
  ['2027-04-03T11:59:59Z', { isStored: true, isShared: false }],
  ['2027-04-03T12:00:00Z', { isStored: true, isShared: true }],
])('on 10 April at noon, a point from %s has %j', (isoTime, expected) => {
  const at = Date.parse(isoTime);
  const now = Date.parse('2027-04-10T12:00:00Z');
  expect({
    isStored: at >= getRetentionStart([], now),
    isShared: at >= getSharingStart(Date.parse('2027-01-01T00:00:00Z'), now),
  }).toEqual(expected);
});
