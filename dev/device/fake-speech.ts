import type { Speech } from '@steady/app/device/speech/types';

export function createFakeSpeech() {
  return {} satisfies Speech;
}
