import { expect, test } from 'vitest';
import { computeFittedFontSize } from './fit-text';

const PHONE_BOX = { width: 326, height: 624 };

test('a short word takes the largest size', () => {
  expect(computeFittedFontSize('No', PHONE_BOX, 18)).toBe(128);
});

test('a long word shrinks to stay on one line', () => {
  expect(computeFittedFontSize('overwhelmed', PHONE_BOX, 18)).toBe(44);
});

test('line breaks count towards the height', () => {
  expect(computeFittedFontSize('a\n'.repeat(9) + 'a', PHONE_BOX, 18)).toBe(50);
});

test("text that cannot fit keeps the user's text size", () => {
  expect(computeFittedFontSize('word '.repeat(500), PHONE_BOX, 36)).toBe(36);
});
