import model from './crisis-model/model.json' with { type: 'json' };
import { createScorer } from './crisis-model/scorer';
import { splitSegments } from './crisis-model/segments';
import { matchesRules } from './crisis-rules';

const MESSAGE_THRESHOLD = 0.15;
/** Higher, because a segment lacks its context and a long message has many segments. */
const SEGMENT_THRESHOLD = 0.6;

let scorer: ReturnType<typeof createScorer> | undefined;

/**
 * Whether `text` may be about suicide, self-harm, an overdose, abuse, danger or being lost, in
 * English or Spanish. A match only offers help, so the thresholds favor recall over precision.
 */
export function matchesCrisisWording(text: string): boolean {
  if (text.trim() === '') return false;
  if (matchesRules('statements', text)) return true;

  const scoreText = (scorer ??= createScorer(model));
  return (
    scoreText(text) > MESSAGE_THRESHOLD ||
    splitSegments(text).some((segment) => scoreText(segment) > SEGMENT_THRESHOLD)
  );
}
