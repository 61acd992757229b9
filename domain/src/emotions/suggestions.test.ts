import { expect, test } from 'vitest';
import { listSuggestions } from './suggestions';

test('each body signal adds its card, and a shared activity appears once', () => {
  const entry = { emotion: 'notSure', intensity: null, bodySignals: ['noise', 'tiredness'] };
  expect(listSuggestions(entry)).toEqual({
    cards: ['tooLoud', 'needBreak'],
    activities: ['timer'],
  });
});

test.each([
  ['overwhelmed', 4, ['breathing']],
  ['overwhelmed', 3, []],
  ['happy', 5, []],
])('%s at intensity %i suggests the activities %j', (emotion, intensity, expected) => {
  expect(listSuggestions({ emotion, intensity, bodySignals: [] }).activities).toEqual(expected);
});
