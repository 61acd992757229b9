import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { chooseLanguageTag } from './language-tag';
import { listUserLanguageTags, sessionControls, startRecognition } from './shared';
import type { SpeechRecognizer } from './types';

export const browserRecognizer: SpeechRecognizer = {
  ...sessionControls,

  getSupport(language) {
    if (!recognizer.isRecognitionAvailable()) return Promise.resolve(null);
    const languageTag = chooseLanguageTag(language, listUserLanguageTags(), []);
    return Promise.resolve({ languageTag, isOnDevice: false, downloadModel: null });
  },

  // A browser asks when the session starts, and reports a refusal through `onEnd`.
  requestPermission: () => Promise.resolve(true),

  startSession: ({ languageTag }, listeners) =>
    startRecognition(
      // In continuous mode, Chrome on Android repeats the whole phrase in each final result.
      { lang: languageTag, continuous: !navigator.userAgent.includes('Android') },
      listeners,
    ),
};
