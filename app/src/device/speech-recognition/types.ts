import type { Language } from '@steady/domain/fields';

export interface RecognitionSupport {
  languageTag: string;
  /** True only if the audio is certain to stay on the device. Otherwise ask for consent first. */
  isOnDevice: boolean;
  /** Asks the system to download its on-device model. Null where that is not possible. */
  downloadModel: (() => Promise<void>) | null;
}

export type MicrophoneProblem = 'denied' | 'missing' | 'unsupported' | 'failed';

export interface RecognitionListeners {
  /** An interim `text` replaces the previous interim one. A final `text` completes a phrase. */
  onResult: (text: string, isFinal: boolean) => void;
  /** The last call of a session. Engines also end one after a silence, which is no problem. */
  onEnd: (problem: MicrophoneProblem | null) => void;
}

export interface SpeechRecognizer {
  /** Null if the device has no speech recognition. */
  getSupport: (language: Language) => Promise<RecognitionSupport | null>;
  requestPermission: (support: RecognitionSupport) => Promise<boolean>;
  /** Only one session can run: wait for `onEnd` before starting another. */
  startSession: (support: RecognitionSupport, listeners: RecognitionListeners) => void;
  /** Closes the microphone and delivers the last result. */
  stopSession: () => void;
  /** Closes the microphone and discards the audio that has no result yet. */
  abortSession: () => void;
}
