import { getAvailableVoicesAsync, maxSpeechInputLength, speak, stop } from 'expo-speech';
import { toInstalledVoices } from './installed-voices';
import { enablePlayback } from './playback-mode';
import type { Speech } from './types';

export const speech: Speech = {
  maxTextLength: maxSpeechInputLength,
  listVoices: async () => toInstalledVoices(await getAvailableVoicesAsync()),
  enablePlayback,
  stopUtterances: stop,

  queueUtterance({ text, language, installedVoiceId, pitch, rate }, { onStart, onEnd, onError }) {
    speak(text, {
      // A bare code, because Android does not parse a tag such as es-MX. The voice sets the accent.
      language,
      voice: installedVoiceId ?? undefined,
      pitch,
      rate,
      onStart,
      onDone: onEnd,
      onStopped: onEnd,
      onError,
    });
  },
};
