import { isHardEmotion } from '@steady/domain/emotions/hard-emotions';
import type { EmotionAnswer, Intensity } from '@steady/domain/entities/emotions';
import { CALM_ACTIVITIES } from '@steady/domain/entities/support';
import { MINUTE_MS } from '@steady/domain/time/clock';
import type { DemoDay, TimedEdit } from './demo-day';

interface Mood {
  emotion: EmotionAnswer;
  /** Its share of the check-ins. */
  weight: number;
  intensities: Intensity[];
  triggers: string[];
}

const CHECK_IN_TIMES = ['09:00', '13:30', '18:30'];
/** Noise goes with feeling overwhelmed, so that Insights has a pattern to find. */
const MOODS: Mood[] = [
  { emotion: 'calm', weight: 7, intensities: [2, 3], triggers: [''] },
  { emotion: 'happy', weight: 6, intensities: [2, 3, 4], triggers: ['My interest', '', ''] },
  { emotion: 'excited', weight: 1, intensities: [3, 4, 5], triggers: ['My interest', ''] },
  { emotion: 'tired', weight: 3, intensities: [1, 2, 3], triggers: ['Poor sleep', 'Noise', ''] },
  { emotion: 'sad', weight: 1, intensities: [1, 2], triggers: [''] },
  { emotion: 'anxious', weight: 2, intensities: [2, 3, 4], triggers: ['Change of plan', 'Crowds'] },
  { emotion: 'overwhelmed', weight: 4, intensities: [3, 4, 5], triggers: ['Noise'] },
  { emotion: 'overwhelmed', weight: 1, intensities: [3, 4], triggers: ['Crowds', ''] },
];
const WEIGHTED_MOODS = MOODS.flatMap((mood) => Array.from({ length: mood.weight }, () => mood));

function generateCalmSession({ date, random }: DemoDay, id: string, startedAt: number): TimedEdit {
  const activity = random.drawItem(CALM_ACTIVITIES);
  const afterRating =
    activity === 'breathing' ? random.drawInteger(4, 5) : random.drawInteger(2, 4);
  const data = { activity, date, startedAt, durationSec: 180, afterRating };
  return { at: startedAt, edit: { entity: 'calmSession', id, data } };
}

/** Up to three check-ins. A calming activity follows each hard one. */
export function generateCheckIns(day: DemoDay): TimedEdit[] {
  const { date, random, drawInstant } = day;
  return CHECK_IN_TIMES.filter(() => random.drawBoolean(0.8)).flatMap((time) => {
    const id = `${date}_${time}`;
    const at = drawInstant(time, 120);
    const { emotion, intensities, triggers } = random.drawItem(WEIGHTED_MOODS);
    const data = {
      date,
      at,
      emotion,
      intensity: random.drawItem(intensities),
      trigger: random.drawItem(triggers),
      behaviors: ['Stimming', 'Time alone'].filter(() => random.drawBoolean(0.2)),
      note: '',
      onlyMe: random.drawBoolean(0.05),
    };
    const checkIn: TimedEdit = { at, edit: { entity: 'emotionEntry', id, data } };
    return isHardEmotion(emotion)
      ? [checkIn, generateCalmSession(day, id, at + 2 * MINUTE_MS)]
      : [checkIn];
  });
}
