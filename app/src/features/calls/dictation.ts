import type {
  MicrophoneProblem,
  RecognitionSupport,
  SpeechRecognizer,
} from '../../device/speech-recognition/types';

/** Android 12 and below beeps at each restart, and a broken engine would restart without end. */
const MAX_SILENT_SESSION_COUNT = 6;
const END_TIMEOUT_MS = 2000;

interface DictationListeners {
  /** Everything that has been heard so far. */
  onText: (text: string) => void;
  /** The dictation has ended by itself. `problem` is null after a long silence. */
  onInterrupt: (problem: MicrophoneProblem | null) => void;
}

export type Dictation = ReturnType<typeof startDictation>;

export function joinPhrases(...phrases: string[]): string {
  return phrases
    .map((phrase) => phrase.trim())
    .filter(Boolean)
    .join(' ');
}

/** Listens for one turn. Engines end a session at a pause, so it restarts them and keeps the text. */
export function startDictation(
  recognizer: SpeechRecognizer,
  support: RecognitionSupport,
  { onText, onInterrupt }: DictationListeners,
) {
  let status: 'listening' | 'stopping' | 'aborting' | 'ended' = 'listening';
  let finalText = '';
  let text = '';
  let silentSessionCount = 0;
  let onEnded: (() => void) | undefined;

  function handleResult(phrase: string, isFinal: boolean): void {
    if (status === 'aborting' || !phrase.trim()) return;
    silentSessionCount = 0;
    text = joinPhrases(finalText, phrase);
    if (isFinal) finalText = text;
    onText(text);
  }

  function handleEnd(problem: MicrophoneProblem | null): void {
    finalText = text;
    const isUnrequested = status === 'listening';
    if (isUnrequested && !problem && ++silentSessionCount < MAX_SILENT_SESSION_COUNT) {
      return startSession();
    }
    status = 'ended';
    if (isUnrequested) onInterrupt(problem);
    else onEnded?.();
  }

  function startSession(): void {
    recognizer.startSession(support, { onResult: handleResult, onEnd: handleEnd });
  }

  function abortSession(): void {
    status = 'aborting';
    recognizer.abortSession();
  }

  function stopSession(): void {
    status = 'stopping';
    recognizer.stopSession();
  }

  /** Resolves once the microphone is free. An engine that does not end in time is aborted. */
  function endDictation(requestEnd: () => void): Promise<void> {
    if (status === 'ended') return Promise.resolve();
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        abortSession();
        resolve();
      }, END_TIMEOUT_MS);
      onEnded = () => {
        clearTimeout(timer);
        resolve();
      };
      requestEnd();
    });
  }

  startSession();
  return {
    /** Delivers the last words to `onText` before it resolves. */
    finishDictation: () => endDictation(stopSession),
    abortDictation: () => endDictation(abortSession),
  };
}
