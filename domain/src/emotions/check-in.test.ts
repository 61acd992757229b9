import { expect, test } from 'vitest';
import { buildEmotionEntry, createCheckInSchema, toCheckInInput } from './check-in';

const NOW = Date.parse('2027-06-10T22:30:00Z');
const zone = 'Europe/Madrid';
const schema = createCheckInSchema({ now: () => NOW }, zone);

const buildInput = (answers) => ({ ...toCheckInInput(null), ...answers });
const listErrorPaths = (answers) =>
  schema.safeParse(buildInput(answers)).error?.issues.map(({ path }) => path.join('.')) ?? [];
const buildEntry = (answers) =>
  buildEmotionEntry(schema.parse(buildInput({ emotion: 'sad', intensity: 2, ...answers })), {
    defaultInstant: NOW,
    zone,
    knownTriggers: ['Noise'],
  });

test('an empty form asks only for the emotion', () => {
  expect(listErrorPaths({})).toEqual(['emotion']);
});

test('a named emotion needs an intensity', () => {
  expect(listErrorPaths({ emotion: 'sad' })).toEqual(['intensity']);
});

test('"Not sure" is complete on its own', () => {
  expect(listErrorPaths({ emotion: 'notSure' })).toEqual([]);
});

test.each(['00:31', 'soon'])('the time %s is rejected at 00:30', (time) => {
  const localTime = { date: '2027-06-11', time };
  expect(listErrorPaths({ emotion: 'notSure', localTime })).toEqual(['localTime.time']);
});

test("an entry takes the date of its owner's zone", () => {
  expect(buildEntry({})).toMatchObject({ at: NOW, date: '2027-06-11' });
});

test('an earlier time moves the entry to that date', () => {
  expect(buildEntry({ localTime: { date: '2027-06-09', time: '18:00' } })).toMatchObject({
    at: Date.parse('2027-06-09T16:00:00Z'),
    date: '2027-06-09',
  });
});

test.each(['noise ', 'NOISE'])('the trigger "%s" is saved as the known "Noise"', (trigger) => {
  expect(buildEntry({ trigger }).trigger).toBe('Noise');
});

test('changing the answer to "Not sure" drops the intensity', () => {
  expect(buildEntry({ emotion: 'notSure' }).intensity).toBeNull();
});
