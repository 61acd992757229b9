import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { mapPausably, runInSlices } from './pausable';

beforeEach(() => vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => vi.useRealTimers());

test.each([
  { itemMs: 1, expected: ['a', 'b', 'c'] },
  { itemMs: 15, expected: ['a', 'b', 'timer', 'c'] },
])('items of $itemMs ms and a due timer run as $expected', async ({ itemMs, expected }) => {
  const log = [];
  setTimeout(() => log.push('timer'), 0);

  await runInSlices(
    mapPausably('abc', (item) => {
      vi.advanceTimersByTime(itemMs);
      log.push(item);
    }),
  );

  expect(log).toEqual(expected);
});
