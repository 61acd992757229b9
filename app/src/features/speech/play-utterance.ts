import type { Speech, Utterance } from '../../device/speech/types';

const START_TIMEOUT_MS = 3000;
/** Several times the duration of normal speech, so that it only ends a stalled utterance. */
const END_TIMEOUT_MS_PER_CHARACTER = 400;

export type UtteranceResult = 'finished' | 'stopped' | 'failed';

/** Settles once, even if the engine calls no listener or several. */
export function playUtterance(
  speech: Speech,
  utterance: Utterance,
  signal: AbortSignal,
): Promise<UtteranceResult> {
  if (signal.aborted) return Promise.resolve('stopped');

  return new Promise((resolve) => {
    let timer = setTimeout(() => settleResult('failed'), START_TIMEOUT_MS);
    const handleAbort = () => settleResult('stopped');
    function settleResult(result: UtteranceResult): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
      resolve(result);
    }

    signal.addEventListener('abort', handleAbort);
    speech.queueUtterance(utterance, {
      onStart() {
        clearTimeout(timer);
        const timeoutMs = START_TIMEOUT_MS + utterance.text.length * END_TIMEOUT_MS_PER_CHARACTER;
        timer = setTimeout(() => settleResult('finished'), timeoutMs);
      },
      onEnd: () => settleResult('finished'),
      onError: () => settleResult('failed'),
    });
  });
}
