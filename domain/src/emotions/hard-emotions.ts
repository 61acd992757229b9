import type { EmotionAnswer } from '../entities/emotions';

const HARD_EMOTIONS: readonly EmotionAnswer[] = ['sad', 'anxious', 'angry', 'overwhelmed'];

export function isHardEmotion(emotion: EmotionAnswer): boolean {
  return HARD_EMOTIONS.includes(emotion);
}
