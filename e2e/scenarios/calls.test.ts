import { createCall } from '@steady/app/features/calls/call';
import { createSpeaker } from '@steady/app/features/speech/speaker';
import { createFakeSpeech } from '@steady/dev/device/fake-speech';
import { createFakeSpeechRecognition } from '@steady/dev/device/fake-speech-recognition';
import { createFakeSystem } from '@steady/dev/device/fake-system';
import { ApiError } from '@steady/domain/api/errors';
import { getDefaultVoice } from '@steady/domain/speech/voices';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

let speech, recognizer, sendMessage, call;

beforeEach(async () => {
  vi.useFakeTimers();
  speech = createFakeSpeech();
  recognizer = createFakeSpeechRecognition();
  sendMessage = vi.fn(async ({ text }) => `You said ${text}`);
  const device = { speech, speechRecognition: recognizer, system: createFakeSystem() };
  const speaker = createSpeaker(device);
  call = createCall({ device, speaker, voice: getDefaultVoice('en'), sendMessage });
  await call.unmuteMicrophone(await recognizer.getSupport('en'));
});
afterEach(() => vi.useRealTimers());

async function completeTurn() {
  void call.sendTurn();
  await vi.runAllTimersAsync();
}

const listSentTexts = () => sendMessage.mock.calls.map(([{ text }]) => text);

test('a pause neither ends the turn nor loses its words', async () => {
  recognizer.emitResult('I need', false);
  recognizer.endSession();
  await vi.advanceTimersByTimeAsync(600_000);
  recognizer.emitResult('a plan');

  await completeTurn();

  expect(listSentTexts()).toEqual(['I need a plan']);
});

test('an interim result replaces the previous one', () => {
  recognizer.emitResult('Hello');
  recognizer.emitResult('I knead', false);
  recognizer.emitResult('I need help', false);
  expect(call.state.get().heardText).toBe('Hello I need help');
});

test('words that the engine delivers after Send are part of the message', async () => {
  void call.sendTurn();
  recognizer.emitResult('Hello');
  await vi.runAllTimersAsync();
  expect(listSentTexts()).toEqual(['Hello']);
});

test('the microphone stays closed until the answer has been spoken', async () => {
  recognizer.emitResult('Hello');
  void call.sendTurn();
  await vi.advanceTimersByTimeAsync(5);
  expect(speech.audibleUtterances).toMatchObject([{ text: 'You said Hello' }]);
  expect(recognizer.isListening()).toBe(false);

  await vi.runAllTimersAsync();

  expect(recognizer.isListening()).toBe(true);
});

test('an engine that never ends its session does not block the message', async () => {
  recognizer.stopSession = () => undefined;
  recognizer.emitResult('Hello');
  await completeTurn();
  expect(listSentTexts()).toEqual(['Hello']);
});

test('an empty turn sends nothing and listens again', async () => {
  await completeTurn();
  expect(listSentTexts()).toEqual([]);
  expect(recognizer.isListening()).toBe(true);
});

test('mute keeps earlier words as a draft and ignores later ones', () => {
  recognizer.emitResult('Hello');
  call.muteMicrophone();
  recognizer.emitResult('something private');
  expect(call.state.get()).toMatchObject({ draft: 'Hello', heardText: '' });
});

test('unmuting at once waits for the previous session to end', async () => {
  const support = call.state.get().microphone;
  call.muteMicrophone();
  await Promise.all([call.unmuteMicrophone(support), vi.runAllTimersAsync()]);
  expect(recognizer.isListening()).toBe(true);
});

test('a long silence mutes the call without reporting a problem', () => {
  for (let count = 0; count < 6; count++) recognizer.endSession();
  expect(call.state.get()).toMatchObject({ microphone: null, microphoneProblem: null });
});

test('a failed message is retried with the same id', async () => {
  sendMessage.mockRejectedValueOnce(new ApiError('timeout'));
  call.setDraft('Hello');
  await completeTurn();

  await completeTurn();

  const [[firstAttempt], [secondAttempt]] = sendMessage.mock.calls;
  expect(secondAttempt).toEqual(firstAttempt);
});

test('typed crisis wording is matched offline', async () => {
  sendMessage.mockRejectedValue(new ApiError('offline'));
  call.setDraft('quiero morirme');
  await completeTurn();
  expect(call.state.get().hasCrisisWording).toBe(true);
});

test('an answer that arrives after the user has left is not spoken', async () => {
  recognizer.emitResult('Hello');
  void call.sendTurn();

  call.suspendCall();
  await vi.runAllTimersAsync();

  expect(speech.audibleUtterances).toEqual([]);
  expect(recognizer.isListening()).toBe(false);
});
