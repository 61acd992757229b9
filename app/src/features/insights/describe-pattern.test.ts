import '../../i18n/add-lazy-strings';
import { expect, test } from 'vitest';
import { createFormatter } from '../../i18n/formatter';
import { loadI18n } from '../../i18n/i18n';
import { describePattern } from './describe-pattern';

const COUNTS = { groupMatchCount: 7, groupSize: 8, otherMatchCount: 2, otherSize: 19 };

const i18n = await loadI18n('en');

function describeClaim(claim) {
  const formatter = createFormatter(i18n, { regionCode: 'GB', firstWeekday: 1 });
  return describePattern({ ...claim, ...COUNTS }, i18n.t, formatter);
}

test.each([
  ['trigger', 'Noise', '“Noise” was noted in 7 of 8 sad check-ins, and in 2 of 19 others.'],
  ['behavior', 'Crying', '“Crying” was tagged in 7 of 8 sad check-ins, and in 2 of 19 others.'],
  ['dayPart', 'night', '7 of 8 sad check-ins were at night, compared with 2 of 19 others.'],
  ['weekday', 0, '7 of 8 sad check-ins were on a Sunday, compared with 2 of 19 others.'],
])('a %s pattern is worded with its counts', (kind, value, expected) => {
  expect(describeClaim({ kind: 'emotion', outcome: 'sad', factor: { kind, value } })).toBe(
    expected,
  );
});

test('a calming pattern is worded with its counts', () => {
  expect(describeClaim({ kind: 'calming', activity: 'breathing' })).toBe(
    '“Paced breathing” ended with a good feeling 7 of 8 times. Other activities did 2 of 19 times.',
  );
});
