import type { SpeechRecognizer } from '@steady/app/device/speech-recognition/types';

export function createFakeSpeechRecognition() {
  return {} satisfies SpeechRecognizer;
}
