import { expect, test } from 'vitest';
import * as z from 'zod';
import {
  defineOpenObject,
  defineRequiredText,
  localDateSchema,
  normalizeText,
  truncateText,
} from './fields';

test.each([
  ['outer spaces', '  tea ', 'tea'],
  ['decomposed accents', 'cafe\u0301', 'café'],
  ['Windows line ends', 'a\r\nb', 'a\nb'],
  ['NUL', 'a\0b', 'ab'],
  ['an unpaired surrogate', 'a\ud83d🙂', 'a🙂'],
])('normalizes %s', (_name, input, expected) => {
  expect(normalizeText(input)).toBe(expected);
});

test('an emoji counts as one character at the length limit', () => {
  expect(defineRequiredText(3).parse('ab🙂')).toBe('ab🙂');
});

test('required text rejects spaces alone', () => {
  expect(defineRequiredText(3).safeParse('  ').success).toBe(false);
});

test('an open object keeps unknown fields', () => {
  const input = { known: 1, unknown: 2 };
  expect(defineOpenObject({ known: z.number() }).parse(input)).toEqual(input);
});

test.each(['2027-02-29', '0001-01-01', '2027-13-01'])('rejects the date %s', (date) => {
  expect(localDateSchema.safeParse(date).success).toBe(false);
});

test.each([
  ['keeps text that fits', 'abcde', 'abcde'],
  ['counts the ellipsis', 'abcdef', 'abcd…'],
  ['leaves no space before the ellipsis', 'abc def', 'abc…'],
  ['splits no surrogate pair', 'abc😀def', 'abc…'],
])('truncateText %s', (_name, text, expected) => {
  expect(truncateText(text, 5)).toBe(expected);
});
