import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Android has no silent switch for media, and its recognizer leaves the audio mode alone. */
export async function enablePlayback(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: 'mixWithOthers',
  });
}
