import type { InstalledVoice } from '@steady/domain/speech/voices';
import { createObservable } from '../../data/observable';
import type { Device } from '../../device/device';

const VOICE_LIST_TIMEOUT_MS = 2000;

/** The device's voices. An empty list is never trusted: the next `loadVoices` asks again. */
export function createVoiceCache({ speech, system }: Pick<Device, 'speech' | 'system'>) {
  /** Null until the first request ends. */
  const voices = createObservable<InstalledVoice[] | null>(null);
  let pendingRequest: Promise<void> | null = null;

  /** Callers share one request, because concurrent ones overwrite each other's handler on the web. */
  function refreshVoices(): Promise<void> {
    pendingRequest ??= new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
      // A list that arrives after the timeout is still stored.
      void speech
        .listVoices()
        .then(voices.set, () => undefined)
        .then(() => {
          clearTimeout(timer);
          resolve();
        });
    }).then(() => {
      pendingRequest = null;
      voices.set(voices.get() ?? []);
    });
    return pendingRequest;
  }

  // The user may have added or removed a voice in the system settings.
  system.onResume(() => void refreshVoices());

  return {
    voices,
    loadVoices: async (): Promise<InstalledVoice[]> => {
      if (!voices.get()?.length) await refreshVoices();
      return voices.get() ?? [];
    },
  };
}
