import { createFeatureExtractor, type Vocabulary } from './features';

/** Stored weights are integers: the trained weight times this. */
export const WEIGHT_SCALE = 20;
/** Fixed, so that text with no known features is ordinary although half of the corpus is not. */
export const BIAS = -1;

export interface CrisisModel {
  vocabulary: Vocabulary;
  /** Space-separated feature names by stored weight, which is smaller than a key for each. */
  featuresByWeight: Record<string, string>;
}

/** Returns a linear scorer. Training aims at 1 for a crisis message and -1 for an ordinary one. */
export function createScorer({ vocabulary, featuresByWeight }: CrisisModel) {
  const extractFeatures = createFeatureExtractor(vocabulary);
  const weights = new Map<string, number>();
  for (const [weight, names] of Object.entries(featuresByWeight)) {
    for (const name of names.split(' ')) weights.set(name, Number(weight));
  }

  return function scoreText(text: string): number {
    let score = 0;
    for (const [name, value] of extractFeatures(text)) score += value * (weights.get(name) ?? 0);
    return BIAS + score / WEIGHT_SCALE;
  };
}
