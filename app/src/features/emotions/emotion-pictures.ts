import type { BodySignal, EmotionAnswer } from '@steady/domain/entities/emotions';
import type { PictureName } from '../pictures/picture-names';

export const EMOTION_PICTURES: Record<EmotionAnswer, PictureName> = {
  calm: 'relieved-face',
  happy: 'smiling-face-with-smiling-eyes',
  excited: 'star-struck',
  tired: 'yawning-face',
  sad: 'crying-face',
  anxious: 'anxious-face-with-sweat',
  angry: 'angry-face',
  overwhelmed: 'face-with-spiral-eyes',
  notSure: 'thinking-face',
};

export const BODY_SIGNAL_PICTURES: Record<BodySignal, PictureName> = {
  noise: 'speaker-high-volume',
  light: 'sun',
  hunger: 'sandwich',
  thirst: 'droplet',
  toilet: 'toilet',
  pain: 'adhesive-bandage',
  tiredness: 'low-battery',
};
