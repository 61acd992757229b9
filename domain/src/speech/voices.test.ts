import { expect, test } from 'vitest';
import { getNamedVoice, listNamedVoices, rankVoices, resolveVoice } from './voices';

function createVoice(id, languageTag = 'en-us', quality = 'normal', name = id) {
  return { id, name, languageTag, quality };
}

function resolveEnglishVoices(installedCount) {
  const installed = Array.from({ length: installedCount }, (_, index) => createVoice(`v${index}`));
  return listNamedVoices('en').map((voice) => resolveVoice(voice, installed));
}

const rankIds = (voices) => rankVoices(voices, 'en', ['en-GB']).map(({ id }) => id);

test('there are 10 English and 5 Spanish named voices', () => {
  expect([listNamedVoices('en').length, listNamedVoices('es').length]).toEqual([10, 5]);
});

test('each entry has its own installed voice while there are enough', () => {
  expect(new Set(resolveEnglishVoices(12).map(({ voice }) => voice.id)).size).toBe(10);
});

test.each([1, 3, 9])('with %i installed voices, no two entries have the same settings', (count) => {
  const settings = resolveEnglishVoices(count).map((entry) => JSON.stringify(entry));
  expect(new Set(settings).size).toBe(10);
});

test('a language with no installed voice resolves to none', () => {
  expect(resolveEnglishVoices(0)).toEqual(Array(10).fill(null));
});

test("the user's accent ranks first, accents alternate, and low quality ranks last", () => {
  const voices = [
    createVoice('robot', 'en-au', 'low'),
    createVoice('us-1'),
    createVoice('gb-2', 'en-gb'),
    createVoice('gb-1', 'en-gb'),
    createVoice('mx-1', 'es-mx'),
  ];
  expect(rankIds(voices)).toEqual(['gb-1', 'us-1', 'gb-2', 'robot']);
});

test('a speaker installed in two qualities counts once', () => {
  const voices = [
    createVoice('compact', 'en-us', 'normal', 'Ava'),
    createVoice('premium', 'en-us', 'high', 'Ava'),
  ];
  expect(rankIds(voices)).toEqual(['premium']);
});

test("an unknown voice id falls back to the app's language", () => {
  expect(getNamedVoice('fr-luc', 'es').id).toBe('es-azul');
});
