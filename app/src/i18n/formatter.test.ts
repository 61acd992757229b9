import { describe, expect, test } from 'vitest';
import { createFormatter } from './formatter';
import { loadI18n } from './i18n';

const SETTINGS = { uses24HourClock: true, firstWeekday: 1, regionCode: 'GB' };
const { formatDueTime } = createFormatter(await loadI18n('en'), SETTINGS);

describe('formatDueTime', () => {
  const dose = { dueAt: Date.parse('2027-06-10T23:30+02:00'), zone: 'Europe/Madrid' };

  test.each([
    ['2027-06-10T23:40+02:00', 'Europe/Madrid', '23:30'],
    ['2027-06-10T23:40+02:00', 'Europe/Paris', '23:30'],
    ['2027-06-11T00:10+02:00', 'Europe/Madrid', 'Yesterday, 23:30'],
    ['2027-06-11T00:10+02:00', 'America/Mexico_City', '10 Jun, 23:30 Madrid time'],
  ])('at %s in %s gives "%s"', (isoTime, zone, expectedText) => {
    expect(formatDueTime(dose, { now: Date.parse(isoTime), zone })).toBe(expectedText);
  });

  test('names the city in Spanish', async () => {
    const spanish = createFormatter(await loadI18n('es'), { ...SETTINGS, regionCode: 'ES' });
    const current = { now: dose.dueAt, zone: 'Europe/Madrid' };
    expect(spanish.formatDueTime({ ...dose, zone: 'Atlantic/Canary' }, current)).toBe(
      '10 jun, 22:30, hora de Canarias',
    );
  });
});
