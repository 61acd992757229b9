import type { SpeechRecognizer } from './types';

let loadedRecognizer: SpeechRecognizer | undefined;

/** Only a call needs the library, so it stays out of the entry script. */
async function loadRecognizer(): Promise<SpeechRecognizer> {
  return (loadedRecognizer ??= (await import('./browser-recognizer')).browserRecognizer);
}

export const speechRecognition: SpeechRecognizer = {
  getSupport: async (language) => (await loadRecognizer()).getSupport(language),
  requestPermission: async (support) => (await loadRecognizer()).requestPermission(support),
  // `support` comes from `getSupport`, which has loaded the library.
  startSession: (support, listeners) => loadedRecognizer?.startSession(support, listeners),
  stopSession: () => loadedRecognizer?.stopSession(),
  abortSession: () => loadedRecognizer?.abortSession(),
};
