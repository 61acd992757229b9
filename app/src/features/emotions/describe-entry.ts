import type { EmotionEntry, Intensity } from '@steady/domain/entities/emotions';
import type { TFunction } from 'i18next';
import { joinDetails } from '../../i18n/join-details';

const INTENSITY_NAMES = {
  1: 'veryMild',
  2: 'mild',
  3: 'medium',
  4: 'strong',
  5: 'veryStrong',
} as const;

export function getIntensityWord(intensity: Intensity, t: TFunction): string {
  return t(`emotions.intensities.${INTENSITY_NAMES[intensity]}`);
}

/** "Mild, 2 of 5". A mean takes the word of the nearest intensity. */
export function describeIntensity(value: number, t: TFunction): string {
  const word = getIntensityWord(Math.round(value) as Intensity, t);
  return t('emotions.intensityValue', { word, value });
}

export function describeEmotion({ emotion, intensity }: EmotionEntry, t: TFunction): string {
  const name = t(`emotions.names.${emotion}`);
  return intensity === null ? name : joinDetails(name, describeIntensity(intensity, t));
}

/** One line for each optional answer that was given. */
export function listEntryDetails(entry: EmotionEntry, t: TFunction): string[] {
  const { trigger, note } = entry;
  const signals = entry.bodySignals.map((signal) => t(`emotions.bodySignals.${signal}`)).join(', ');
  const behaviors = entry.behaviors.join(', ');
  return [
    signals && t('emotions.history.bodySignals', { text: signals }),
    trigger && t('emotions.history.trigger', { text: trigger }),
    behaviors && t('emotions.history.behaviors', { text: behaviors }),
    note,
  ].filter((line) => line !== '');
}
