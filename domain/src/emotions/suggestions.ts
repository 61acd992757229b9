import type { StarterName } from '../cards/starter-cards';
import type { BodySignal, EmotionEntry } from '../entities/emotions';
import type { CalmActivity } from '../entities/support';
import { isHardEmotion } from './hard-emotions';

/** No starter card is about hunger. */
export type SuggestedCard = StarterName | 'hungry';

interface Suggestion {
  card: SuggestedCard;
  activity?: CalmActivity;
}

const SUGGESTIONS_BY_SIGNAL: Record<BodySignal, Suggestion> = {
  noise: { card: 'tooLoud', activity: 'timer' },
  light: { card: 'tooBright', activity: 'breathing' },
  hunger: { card: 'hungry' },
  thirst: { card: 'thirsty' },
  toilet: { card: 'toilet' },
  pain: { card: 'inPain' },
  tiredness: { card: 'needBreak', activity: 'timer' },
};
const DISTRESS_SUGGESTION: Suggestion = { card: 'needBreak', activity: 'breathing' };
const MIN_DISTRESS_INTENSITY = 4;

/** The cards and activities that match an entry's body signals, or a strong hard emotion. */
export function listSuggestions({ emotion, intensity, bodySignals }: EmotionEntry) {
  const suggestions = bodySignals.map((signal) => SUGGESTIONS_BY_SIGNAL[signal]);
  if (isHardEmotion(emotion) && (intensity ?? 0) >= MIN_DISTRESS_INTENSITY) {
    suggestions.push(DISTRESS_SUGGESTION);
  }
  return {
    cards: suggestions.map(({ card }) => card),
    activities: [...new Set(suggestions.flatMap(({ activity }) => activity ?? []))],
  };
}
