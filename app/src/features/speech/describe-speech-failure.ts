import type { TFunction } from 'i18next';
import type { SpeechFailure } from './use-speech';

export function describeSpeechFailure({ reason, language }: SpeechFailure, t: TFunction): string {
  return reason === 'failed' ? t('speech.failed') : t(`speech.noVoice.${language}`);
}
