import type { Language } from '@steady/domain/fields';
import type { InstalledVoice } from '@steady/domain/speech/voices';

export interface Utterance {
  text: string;
  language: Language;
  /** Null uses the engine's default. With an id that is not installed, iOS calls no listener. */
  installedVoiceId: string | null;
  pitch: number;
  rate: number;
}

export interface UtteranceListeners {
  onStart: () => void;
  onEnd: () => void;
  onError: () => void;
}

/** The speech engine with its faults. Features use `useSpeech`, which guards against them. */
export interface Speech {
  maxTextLength: number;
  /** The voices that work offline. May reject, stay pending, or be empty at first. */
  listVoices: () => Promise<InstalledVoice[]>;
  /** Selects the audio mode that plays through the loudspeaker, whatever the silent switch says. */
  enablePlayback: () => Promise<void>;
  queueUtterance: (utterance: Utterance, listeners: UtteranceListeners) => void;
  /** Stops the current utterance and empties the queue. */
  stopUtterances: () => Promise<void>;
}
