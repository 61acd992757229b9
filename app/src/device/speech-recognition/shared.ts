import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type { MicrophoneProblem, RecognitionListeners } from './types';

function toProblem(code: ExpoSpeechRecognitionErrorCode): MicrophoneProblem | null {
  switch (code) {
    case 'aborted':
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'not-allowed':
      return 'denied';
    case 'audio-capture':
      return 'missing';
    case 'language-not-supported':
    case 'service-not-allowed':
      return 'unsupported';
    default:
      return 'failed';
  }
}

let subscriptions: { remove: () => void }[] = [];

function removeSubscriptions(): void {
  for (const subscription of subscriptions.splice(0)) subscription.remove();
}

export function listUserLanguageTags(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

export function startRecognition(
  options: ExpoSpeechRecognitionOptions,
  { onResult, onEnd }: RecognitionListeners,
): void {
  let problem: MicrophoneProblem | null = null;
  // The module's events are global, and a session that never ended would still receive them.
  removeSubscriptions();
  subscriptions = [
    recognizer.addListener('result', ({ results, isFinal }) => {
      if (results[0]) onResult(results[0].transcript, isFinal);
    }),
    recognizer.addListener('error', ({ error }) => {
      problem = toProblem(error);
    }),
    recognizer.addListener('end', () => {
      removeSubscriptions();
      onEnd(problem);
    }),
  ];
  recognizer.start({ interimResults: true, maxAlternatives: 1, ...options });
}

export const sessionControls = {
  stopSession: () => recognizer.stop(),
  abortSession: () => recognizer.abort(),
};
