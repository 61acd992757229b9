type NavigatorWithAudioSession = Navigator & { audioSession?: { type: string } };

/** Only Safari has the Audio Session API, and only iPhones have a silent switch. */
export function enablePlayback(): Promise<void> {
  const { audioSession }: NavigatorWithAudioSession = navigator;
  if (audioSession) audioSession.type = 'playback';
  return Promise.resolve();
}
