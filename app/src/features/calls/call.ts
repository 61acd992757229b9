import { matchesCrisisWording } from '@steady/domain/crisis-wording';
import type { NamedVoice } from '@steady/domain/speech/voices';
import { createObservable } from '../../data/observable';
import type { Device } from '../../device/device';
import type { MicrophoneProblem, RecognitionSupport } from '../../device/speech-recognition/types';
import type { Speaker, SpeechResult } from '../speech/speaker';
import { joinPhrases, startDictation, type Dictation } from './dictation';

export interface CallTurn {
  role: 'user' | 'assistant';
  text: string;
}

export interface CallState {
  phase: 'speaking' | 'userTurn' | 'sending';
  turns: CallTurn[];
  /** Null while the microphone is muted. */
  microphone: RecognitionSupport | null;
  microphoneProblem: MicrophoneProblem | null;
  /** Typed text, and spoken text that was not sent. */
  draft: string;
  heardText: string;
  sendError: Error | null;
  speechResult: SpeechResult | null;
  hasCrisisWording: boolean;
}

interface CallOptions {
  device: Pick<Device, 'speechRecognition' | 'system'>;
  speaker: Speaker;
  voice: NamedVoice;
  /** Resolves with the answer's text. A retry repeats `messageId`, so the server counts it once. */
  sendMessage: (message: { messageId: string; text: string }) => Promise<string>;
}

export type Call = ReturnType<typeof createCall>;

const INITIAL_STATE: CallState = {
  phase: 'userTurn',
  turns: [],
  microphone: null,
  microphoneProblem: null,
  draft: '',
  heardText: '',
  sendError: null,
  speechResult: null,
  hasCrisisWording: false,
};

/**
 * Half-duplex: the microphone is open only in the user's turn, so it never records the assistant, and
 * only `sendTurn` ends that turn.
 */
export function createCall({ device, speaker, voice, sendMessage }: CallOptions) {
  const state = createObservable(INITIAL_STATE);
  const updateState = (patch: Partial<CallState>) => state.set({ ...state.get(), ...patch });
  let dictation: Dictation | null = null;
  let microphoneRelease = Promise.resolve();
  let failedMessage: { messageId: string; text: string } | null = null;
  let isSuspended = false;

  function checkCrisisWording(text: string): void {
    if (matchesCrisisWording(text)) updateState({ hasCrisisWording: true });
  }

  async function openMicrophone(): Promise<void> {
    await microphoneRelease;
    const { phase, microphone } = state.get();
    if (phase !== 'userTurn' || !microphone || dictation) return;
    dictation = startDictation(device.speechRecognition, microphone, {
      onText(heardText) {
        updateState({ heardText });
        checkCrisisWording(heardText);
      },
      onInterrupt: muteMicrophone,
    });
  }

  /** What was heard moves to the draft, where the user can correct, send or delete it. */
  function muteMicrophone(microphoneProblem: MicrophoneProblem | null = null): void {
    updateState({ microphone: null, microphoneProblem });
    if (!dictation) return;
    microphoneRelease = dictation.abortDictation();
    dictation = null;
    const { draft, heardText } = state.get();
    if (heardText) updateState({ draft: joinPhrases(draft, heardText), heardText: '' });
  }

  function startUserTurn(patch: Partial<CallState>): Promise<void> {
    updateState({ phase: 'userTurn', ...patch });
    return openMicrophone();
  }

  async function speakAnswer(text: string): Promise<void> {
    updateState({ phase: 'speaking', turns: [...state.get().turns, { role: 'assistant', text }] });
    const speechResult = isSuspended ? 'stopped' : await speaker.speakText(text, voice);
    if (state.get().phase === 'speaking') await startUserTurn({ speechResult });
  }

  async function sendTurn(): Promise<void> {
    if (state.get().phase === 'sending') return;
    updateState({ phase: 'sending', sendError: null, microphoneProblem: null });
    speaker.stopSpeaking();
    if (dictation) microphoneRelease = dictation.finishDictation();
    dictation = null;
    await microphoneRelease;

    const { turns, draft, heardText } = state.get();
    const text = joinPhrases(draft, heardText);
    if (!text) return startUserTurn({});
    checkCrisisWording(text);
    const message =
      failedMessage?.text === text ? failedMessage : { messageId: device.system.createId(), text };
    updateState({ draft: '', heardText: '', turns: [...turns, { role: 'user', text }] });

    try {
      const answer = await sendMessage(message);
      failedMessage = null;
      void speakAnswer(answer);
    } catch (error) {
      failedMessage = message;
      const restoredDraft = joinPhrases(text, state.get().draft);
      await startUserTurn({ turns, draft: restoredDraft, sendError: error as Error });
    }
  }

  return {
    state,
    voice,
    speakAnswer,
    sendTurn,
    muteMicrophone,
    stopSpeaking: () => speaker.stopSpeaking(),
    setDraft: (draft: string) => updateState({ draft }),

    async unmuteMicrophone(microphone: RecognitionSupport): Promise<void> {
      if (isSuspended) return;
      updateState({ microphone, microphoneProblem: null });
      await openMicrophone();
    },

    /** Mutes and silences the call. An answer that arrives before `resumeCall` is only shown. */
    suspendCall(): void {
      isSuspended = true;
      muteMicrophone(state.get().microphoneProblem);
      if (state.get().phase === 'speaking') speaker.stopSpeaking();
    },

    resumeCall(): void {
      isSuspended = false;
    },
  };
}
