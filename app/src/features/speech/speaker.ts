import { splitSpokenText } from '@steady/domain/speech/split-text';
import { rankVoices, resolveVoice, type NamedVoice } from '@steady/domain/speech/voices';
import type { Device } from '../../device/device';
import type { Utterance } from '../../device/speech/types';
import { playUtterance, type UtteranceResult } from './play-utterance';
import { createVoiceCache } from './voice-cache';

const MAX_ATTEMPT_COUNT = 2;

export type SpeechResult = UtteranceResult | 'noVoice';
export type Speaker = ReturnType<typeof createSpeaker>;
type VoiceCandidate = Omit<Utterance, 'text' | 'language'>;

/** Speaks one text at a time. A new text replaces the current one, which never plays later. */
export function createSpeaker({ speech, system }: Pick<Device, 'speech' | 'system'>) {
  const { voices, loadVoices } = createVoiceCache({ speech, system });
  const failedVoiceIds = new Set<string | null>();
  let controller = new AbortController();

  system.onResume(() => failedVoiceIds.clear());

  // If either call fails, the utterance that follows reports whether speech works.
  const clearQueue = () => speech.stopUtterances().catch(() => undefined);
  const enablePlayback = () => speech.enablePlayback().catch(() => undefined);

  /** The chosen voice, then others of its language. One that has failed goes last. */
  async function listCandidates(namedVoice: NamedVoice): Promise<VoiceCandidate[]> {
    const { languageTags } = system.getLocaleSettings();
    const installedVoices = await loadVoices();
    // Some engines speak but list nothing. Their default voice has the device's language.
    if (installedVoices.length === 0 && languageTags[0]?.startsWith(namedVoice.language)) {
      return [{ installedVoiceId: null, pitch: 1, rate: 1 }];
    }

    const rankedVoices = rankVoices(installedVoices, namedVoice.language, languageTags);
    const settings = resolveVoice(namedVoice, rankedVoices);
    if (!settings) return [];
    return [...new Set([settings.voice, ...rankedVoices])]
      .sort((a, b) => Number(failedVoiceIds.has(a.id)) - Number(failedVoiceIds.has(b.id)))
      .slice(0, MAX_ATTEMPT_COUNT)
      .map(({ id }) => ({ installedVoiceId: id, pitch: settings.pitch, rate: settings.rate }));
  }

  async function speakChunk(
    text: string,
    namedVoice: NamedVoice,
    signal: AbortSignal,
  ): Promise<SpeechResult> {
    const candidates = await listCandidates(namedVoice);
    for (const candidate of candidates) {
      const utterance = { ...candidate, text, language: namedVoice.language };
      const result = await playUtterance(speech, utterance, signal);
      if (result !== 'failed') return result;
      failedVoiceIds.add(candidate.installedVoiceId);
      await clearQueue();
    }
    if (signal.aborted) return 'stopped';
    return candidates.some(({ installedVoiceId }) => installedVoiceId) ? 'failed' : 'noVoice';
  }

  return {
    voices,
    loadVoices,

    /** Never rejects. */
    async speakText(text: string, namedVoice: NamedVoice): Promise<SpeechResult> {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      await Promise.all([clearQueue(), enablePlayback()]);

      for (const chunk of splitSpokenText(text, speech.maxTextLength)) {
        const result = await speakChunk(chunk, namedVoice, signal);
        if (result !== 'finished') return result;
      }
      return 'finished';
    },

    stopSpeaking(): void {
      controller.abort();
      void clearQueue();
    },
  };
}
