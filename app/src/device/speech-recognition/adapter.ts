import type { SpeechRecognizer } from './types';

export const speechRecognition: SpeechRecognizer = {};
