import { expect, test } from 'vitest';
import { assignDoseSlots } from './dose-slots';

const TWICE_DAILY = [
  { slotId: 'm.1', time: '08:00' },
  { slotId: 'm.2', time: '20:00' },
];

test.each([
  ['unchanged times keep their slots in any order', ['20:00', '08:00'], ['m.1', 'm.2']],
  ['moved times keep the nearest slots', ['09:00', '21:00'], ['m.1', 'm.2']],
  ['an added time takes no existing slot', ['06:00', '08:00', '20:00'], ['m.3', 'm.1', 'm.2']],
  ['a remaining time keeps the nearest slot', ['21:00'], ['m.2']],
])('%s', (_name, times, expectedSlotIds) => {
  expect(assignDoseSlots('m', times, TWICE_DAILY).map(({ slotId }) => slotId)).toEqual(
    expectedSlotIds,
  );
});

test('a time that is removed and added again gets its slot back', () => {
  const onceDaily = assignDoseSlots('m', ['20:00'], TWICE_DAILY);
  expect(assignDoseSlots('m', ['08:00', '20:00'], onceDaily)).toEqual(TWICE_DAILY);
});
