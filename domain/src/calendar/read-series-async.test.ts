import { expect, test } from 'vitest';
import { readCalendarSeriesAsync } from './read-series';

test('a large calendar is read whole, and lets a timer run meanwhile', async () => {
  const events = ['a', 'b', 'c'].map(
    (uid) =>
      `BEGIN:VEVENT\nUID:${uid}\nDTSTART:20270610T090000Z\nRRULE:FREQ=HOURLY;COUNT=1000\nEND:VEVENT`,
  );
  const text = ['BEGIN:VCALENDAR', ...events, 'END:VCALENDAR'].join('\n');
  const period = { firstDate: '2027-06-10', lastDate: '2027-12-31' };
  const log = [];
  setTimeout(() => log.push('timer'), 0);

  const { series } = await readCalendarSeriesAsync(text, period, 'UTC');

  log.push(...series.map(({ occurrences }) => occurrences.length));
  expect(log).toEqual(['timer', 1000, 1000, 1000]);
});
