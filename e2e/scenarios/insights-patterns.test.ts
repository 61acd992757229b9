import { createSeededRandom } from '@steady/dev/demo/seeded-random';
import { EMOTION_ANSWERS } from '@steady/domain/entities/emotions';
import { findPatterns } from '@steady/domain/insights/patterns';
import { HOUR_MS } from '@steady/domain/time/clock';
import { getPeriodEndingOn, getWeekday, listDates } from '@steady/domain/time/local-date';
import { expect, test } from 'vitest';

const MONTH_COUNT = 200;
const DATES = listDates(getPeriodEndingOn('2027-06-10', 30));
const ZONES = [{ from: -Infinity, value: 'UTC' }];
const TRIGGERS = ['Noise', 'Crowds', 'Change', 'Light', '', ''];
const BEHAVIORS = ['Stimming', 'Time alone', 'Crying', 'Masking'];
const ACTIVITIES = ['breathing', 'grounding', 'timer'];

/** One to four check-ins and up to three calming sessions a day, with every field independent. */
function generateMonth(random) {
  const repeatDaily = (min, max, generate) =>
    DATES.flatMap((date) =>
      Array.from({ length: random.drawInteger(min, max) }, () => generate(date)),
    );
  return {
    entries: repeatDaily(1, 4, (date) => ({
      date,
      at: Date.parse(date) + random.drawInteger(7, 23) * HOUR_MS,
      emotion: random.drawItem(EMOTION_ANSWERS),
      trigger: random.drawItem(TRIGGERS),
      behaviors: BEHAVIORS.filter(() => random.drawBoolean(0.2)),
    })),
    sessions: repeatDaily(0, 3, (date) => ({
      date,
      activity: random.drawItem(ACTIVITIES),
      afterRating: random.drawInteger(1, 5),
    })),
  };
}

/** The share of months in which `isExpected` accepts a pattern, after `alterMonth` has run. */
function measureDetectionRate(alterMonth, isExpected = () => true) {
  const seeds = Array.from({ length: MONTH_COUNT }, (_, index) => index + 1);
  const detections = seeds.filter((seed) => {
    const random = createSeededRandom(seed);
    const { entries, sessions } = alterMonth(generateMonth(random), random);
    return findPatterns(entries, sessions, ZONES).some(isExpected);
  });
  return detections.length / MONTH_COUNT;
}

test('at most 5% of random months show any pattern', () => {
  expect(measureDetectionRate((month) => month)).toBeLessThanOrEqual(0.05);
});

test('at most 10% of random months show a pattern when moods last through a day', () => {
  const addDailyMoods = ({ entries, sessions }, random) => {
    const moods = new Map(DATES.map((date) => [date, random.drawItem(EMOTION_ANSWERS)]));
    const applyMood = (entry) =>
      random.drawBoolean(0.6) ? { ...entry, emotion: moods.get(entry.date) } : entry;
    return { sessions, entries: entries.map(applyMood) };
  };
  expect(measureDetectionRate(addDailyMoods)).toBeLessThanOrEqual(0.1);
});

test.each([
  ['trigger', 'Noise', 0.8, ({ trigger }) => trigger === 'Noise'],
  ['behavior', 'Masking', 0.8, ({ behaviors }) => behaviors.includes('Masking')],
  ['dayPart', 'morning', 0.8, ({ at }) => new Date(at).getUTCHours() < 12],
  // A month has only four Mondays, so this pattern must be stronger to stand out.
  ['weekday', 1, 0.9, ({ date }) => getWeekday(date) === 1],
])(
  'a synthetic %s pattern is found in at least 9 of 10 months',
  (kind, value, probability, hasFactor) => {
    const injectPattern = ({ entries, sessions }, random) => ({
      sessions,
      entries: entries.map((entry) =>
        hasFactor(entry) && random.drawBoolean(probability)
          ? { ...entry, emotion: 'overwhelmed' }
          : entry,
      ),
    });
    const isInjected = ({ factor }) => factor?.kind === kind && factor.value === value;
    expect(measureDetectionRate(injectPattern, isInjected)).toBeGreaterThanOrEqual(0.9);
  },
);

test('a synthetic calming pattern is found in at least 9 of 10 months', () => {
  const injectPattern = ({ entries, sessions }, random) => ({
    entries,
    sessions: sessions.map((session) =>
      random.drawBoolean(0.8)
        ? { ...session, afterRating: session.activity === 'breathing' ? 5 : 2 }
        : session,
    ),
  });
  const isInjected = ({ activity }) => activity === 'breathing';
  expect(measureDetectionRate(injectPattern, isInjected)).toBeGreaterThanOrEqual(0.9);
});
