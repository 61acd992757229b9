import type {
  MicrophoneProblem,
  RecognitionListeners,
  SpeechRecognizer,
} from '@steady/app/device/speech-recognition/types';

/** Like the real engines, it allows one session at a time and ends it asynchronously. */
export function createFakeSpeechRecognition() {
  let listeners: RecognitionListeners | null = null;
  const state = { isOnDevice: true, isPermitted: true };

  function endSession(problem: MicrophoneProblem | null = null): void {
    const endedListeners = listeners;
    listeners = null;
    endedListeners?.onEnd(problem);
  }
  const endSessionLater = () => void setTimeout(() => endSession(), 0);

  const recognizer: SpeechRecognizer = {
    getSupport(language) {
      const { isOnDevice } = state;
      const support = { languageTag: `${language}-US`, isOnDevice, downloadModel: null };
      return Promise.resolve(support);
    },
    requestPermission: () => Promise.resolve(state.isPermitted),
    startSession(_support, sessionListeners) {
      if (listeners) throw new Error('startSession was called before the previous session ended');
      listeners = sessionListeners;
    },
    stopSession: endSessionLater,
    abortSession: endSessionLater,
  };

  return Object.assign(state, recognizer, {
    isListening: () => listeners !== null,
    emitResult: (text: string, isFinal = true) => listeners?.onResult(text, isFinal),
    endSession,
  });
}
