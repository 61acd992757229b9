import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeText } from '../fields';
import { splitStep } from './split-step';

const longTexts = fc
  .array(fc.constantFrom('wash', ' ', ', ', '. ', ' and ', '🙂', 'ñ', 'x'.repeat(79)), {
    maxLength: 120,
    size: 'max',
  })
  .map((parts) => parts.join(''));

test('a step of 80 characters stays whole', () => {
  const step = `${'a'.repeat(40)} ${'b'.repeat(39)}`;
  expect(splitStep(step)).toEqual([step]);
});

test('a long step is split after a clause', () => {
  expect(
    splitStep(
      'Put the wet towels on the line in the garden, then bring the empty basket back to the kitchen',
    ),
  ).toEqual([
    'Put the wet towels on the line in the garden,',
    'then bring the empty basket back to the kitchen',
  ]);
});

test('no part is longer than 80 characters', () => {
  fc.assert(fc.property(longTexts, (text) => splitStep(text).every(({ length }) => length <= 80)));
});

test('no character is lost when the parts are stored', () => {
  fc.assert(
    fc.property(longTexts, (text) => {
      expect(splitStep(text).map(normalizeText).join('').replaceAll(' ', '')).toBe(
        text.replaceAll(' ', ''),
      );
    }),
  );
});
