import { expect, test } from 'vitest';
import { splitSpokenText } from './split-text';

test.each([
  ['between sentences', 'Go on. Sit down now.', ['Go on.', 'Sit down now.']],
  ['between words', 'one two three four', ['one two three', 'four']],
  ['inside a word, as a last resort', 'abcdefghijklmnop', ['abcdefghijklm', 'nop']],
])('a long text is split %s', (_name, text, expected) => {
  expect(splitSpokenText(text, 13)).toEqual(expected);
});

test('blank text has no chunks', () => {
  expect(splitSpokenText(' \n', 13)).toEqual([]);
});
