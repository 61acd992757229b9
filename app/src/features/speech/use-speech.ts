import type { Language } from '@steady/domain/fields';
import { getDefaultVoice, type NamedVoice } from '@steady/domain/speech/voices';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useViewer } from '../../data/subject/viewer';
import type { Device } from '../../device/device';
import { useDevice } from '../../device/device-context';
import { createSpeaker, type Speaker } from './speaker';

export interface SpeechFailure {
  reason: 'failed' | 'noVoice';
  language: Language;
}

/** A device has one speech engine, so all screens share one speaker. */
const speakersByDevice = new WeakMap<Device, Speaker>();

export function useSpeaker(): Speaker {
  const device = useDevice();
  const speaker = speakersByDevice.get(device) ?? createSpeaker(device);
  speakersByDevice.set(device, speaker);
  // Starts the engine before the first tap.
  useEffect(() => void speaker.loadVoices(), [speaker]);
  return speaker;
}

/**
 * Reads text aloud until it ends or the screen loses focus. It ignores the `sound` preference,
 * so check that before speaking without a tap on a read-aloud control.
 */
export function useSpeech() {
  const speaker = useSpeaker();
  const { language } = useViewer().preferences;
  const [isSpeaking, setIsSpeaking] = useState(false);
  const [failure, setFailure] = useState<SpeechFailure | null>(null);
  const activeRequest = useRef<Promise<unknown> | null>(null);

  const speakText = useCallback(
    (text: string, voice: NamedVoice = getDefaultVoice(language)): void => {
      const request = speaker.speakText(text, voice);
      activeRequest.current = request;
      setIsSpeaking(true);
      setFailure(null);
      void request.then((result) => {
        if (activeRequest.current !== request) return;
        activeRequest.current = null;
        setIsSpeaking(false);
        if (result === 'failed' || result === 'noVoice') {
          setFailure({ reason: result, language: voice.language });
        }
      });
    },
    [speaker, language],
  );

  const stopSpeaking = useCallback((): void => {
    if (activeRequest.current) speaker.stopSpeaking();
  }, [speaker]);
  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));

  return { speakText, stopSpeaking, isSpeaking, failure };
}
