import { createSpeaker } from '@steady/app/features/speech/speaker';
import { createFakeSpeech } from '@steady/dev/device/fake-speech';
import { createFakeSystem } from '@steady/dev/device/fake-system';
import { getDefaultVoice } from '@steady/domain/speech/voices';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const ENGLISH = getDefaultVoice('en');
let speech, system, speaker;

beforeEach(() => {
  vi.useFakeTimers();
  speech = createFakeSpeech();
  system = createFakeSystem();
  speaker = createSpeaker({ speech, system });
});
afterEach(() => vi.useRealTimers());

async function speakToEnd(text, voice = ENGLISH) {
  const result = speaker.speakText(text, voice);
  await vi.runAllTimersAsync();
  return result;
}

const listAudibleTexts = () => speech.audibleUtterances.map(({ text }) => text);

test('speech is audible with the silent switch on', async () => {
  speech.isPlaybackEnabled = false;
  await speakToEnd('Yes');
  expect(listAudibleTexts()).toEqual(['Yes']);
});

test('a voice list that is empty at first is requested again', async () => {
  const { voices } = speech;
  speech.voices = [];
  await speaker.loadVoices();
  speech.voices = voices;

  await speakToEnd('Yes');

  expect(speech.audibleUtterances).toMatchObject([{ installedVoiceId: 'british' }]);
});

test('a voice list that never answers delays speech by less than 3 seconds', async () => {
  speech.listVoices = () => new Promise(() => undefined);
  void speaker.speakText('Yes', ENGLISH);
  await vi.advanceTimersByTimeAsync(2900);
  expect(listAudibleTexts()).toEqual(['Yes']);
});

test('when the chosen voice stalls, another says the second text and the first never plays', async () => {
  speech.stalledVoiceIds = ['british'];
  void speaker.speakText('Card A', ENGLISH);
  await vi.advanceTimersByTimeAsync(1000);

  await speakToEnd('Card B');

  expect(speech.audibleUtterances).toMatchObject([
    { text: 'Card B', installedVoiceId: 'american' },
  ]);
});

test('a voice that has stalled does not delay the next text', async () => {
  speech.stalledVoiceIds = ['british'];
  await speakToEnd('Card A');

  void speaker.speakText('Card B', ENGLISH);
  await vi.advanceTimersByTimeAsync(0);

  expect(listAudibleTexts()).toEqual(['Card A', 'Card B']);
});

test('an engine that calls no listener is reported as failed', async () => {
  speech.stalledVoiceIds = ['british', 'american'];
  expect(await speakToEnd('Yes')).toBe('failed');
});

test.each([
  ['only English voices', 2],
  ['an empty voice list', 0],
])('Spanish is not read on an English device with %s', async (_name, voiceCount) => {
  speech.voices = speech.voices.slice(0, voiceCount);
  expect(await speakToEnd('Sí', getDefaultVoice('es'))).toBe('noVoice');
  expect(listAudibleTexts()).toEqual([]);
});

test('a voice that was removed in the system settings is dropped on resume', async () => {
  await speaker.loadVoices();
  speech.voices = speech.voices.slice(1);

  system.resumeApp();
  await vi.advanceTimersByTimeAsync(0);

  expect(await speaker.loadVoices()).toHaveLength(3);
});

test("a text over the engine's limit is read in full", async () => {
  const text = 'This is one sentence. '.repeat(400).trim();
  await speakToEnd(text);
  expect(listAudibleTexts().join(' ')).toBe(text);
});
