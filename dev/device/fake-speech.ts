import type { Speech, Utterance, UtteranceListeners } from '@steady/app/device/speech/types';
import type { InstalledVoice } from '@steady/domain/speech/voices';

const MAX_TEXT_LENGTH = 4000;
const UTTERANCE_DURATION_MS = 20;

function createVoice(id: string, languageTag: string): InstalledVoice {
  return { id, name: id, languageTag, quality: 'normal' };
}

/** Queues utterances. Like iOS, it calls no listener for an unknown voice or an overlong text. */
export function createFakeSpeech() {
  const queue: { utterance: Utterance; listeners: UtteranceListeners }[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const state = {
    voices: [
      createVoice('british', 'en-gb'),
      createVoice('american', 'en-us'),
      createVoice('castilian', 'es-es'),
      createVoice('mexican', 'es-mx'),
    ],
    /** Listed voices whose utterances never start, and block the queue. */
    stalledVoiceIds: [] as (string | null)[],
    /** False is an iPhone with its silent switch on. */
    isPlaybackEnabled: false,
    /** What a listener would have heard, in order. */
    audibleUtterances: [] as Utterance[],
  };

  function playNextUtterance(): void {
    const [next] = queue;
    if (!next || state.stalledVoiceIds.includes(next.utterance.installedVoiceId)) return;
    if (state.isPlaybackEnabled) state.audibleUtterances.push(next.utterance);
    next.listeners.onStart();
    timer = setTimeout(() => {
      queue.shift();
      playNextUtterance();
      next.listeners.onEnd();
    }, UTTERANCE_DURATION_MS);
  }

  const speech: Speech = {
    maxTextLength: MAX_TEXT_LENGTH,
    listVoices: () => Promise.resolve(state.voices),
    enablePlayback() {
      state.isPlaybackEnabled = true;
      return Promise.resolve();
    },
    queueUtterance(utterance, listeners) {
      const { installedVoiceId, text } = utterance;
      const isKnownVoice =
        installedVoiceId === null || state.voices.some(({ id }) => id === installedVoiceId);
      if (!isKnownVoice || text.length > MAX_TEXT_LENGTH) return;
      queue.push({ utterance, listeners });
      if (queue.length === 1) playNextUtterance();
    },
    stopUtterances() {
      clearTimeout(timer);
      for (const { listeners } of queue.splice(0)) listeners.onEnd();
      return Promise.resolve();
    },
  };
  return Object.assign(state, speech);
}
