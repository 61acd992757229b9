import { expect, test } from 'vitest';
import { toInstalledVoices } from './installed-voices';

const VOICE = { identifier: 'voice', name: 'Voice', language: 'en-US', quality: 'Default' };

test.each([
  { identifier: 'en-us-x-sfg-network' },
  { localService: false },
  { identifier: 'com.apple.speech.synthesis.voice.Bells' },
  { name: 'Bad News' },
])('a network or novelty voice is left out: %o', (fields) => {
  expect(toInstalledVoices([{ ...VOICE, ...fields }])).toEqual([]);
});

test('language tags are normalized', () => {
  expect(toInstalledVoices([{ ...VOICE, language: 'es_MX' }])[0].languageTag).toBe('es-mx');
});
