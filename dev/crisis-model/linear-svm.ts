import type { FeatureVector } from '@steady/domain/crisis-model/features';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

const EPOCH_COUNT = 20;
const SHUFFLE_SEED = 1;
/** 1 / (2C), for the usual cost parameter C. */
const REGULARIZATION = 0.5;

export interface Example {
  features: FeatureVector;
  label: 1 | -1;
}

/**
 * Fits the weights of an L2-regularized linear SVM with squared hinge loss and a fixed `bias`, by
 * dual coordinate descent. It uses only exactly rounded arithmetic and a seeded order, so every
 * platform gets the same result.
 */
export function fitLinearSvm(examples: Example[], bias: number): Map<string, number> {
  const random = mersenne(SHUFFLE_SEED);
  const parameters = new Map<string, { weight: number }>();
  const rows = examples.map(({ features, label }) => {
    const terms = [...features].map(([name, value]) => {
      const parameter = parameters.get(name) ?? { weight: 0 };
      parameters.set(name, parameter);
      return { parameter, value };
    });
    return { terms, label, alpha: 0, sortKey: 0 };
  });

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const row of rows) row.sortKey = uniformInt(random, 0, rows.length);
    rows.sort((first, second) => first.sortKey - second.sortKey);

    for (const row of rows) {
      let score = bias;
      let squaredNorm = 0;
      for (const { parameter, value } of row.terms) {
        score += value * parameter.weight;
        squaredNorm += value * value;
      }
      const gradient = row.label * score - 1 + REGULARIZATION * row.alpha;
      const step = Math.max(-row.alpha, -gradient / (squaredNorm + REGULARIZATION));
      if (step === 0) continue;

      row.alpha += step;
      for (const { parameter, value } of row.terms) {
        parameter.weight += step * row.label * value;
      }
    }
  }
  return new Map([...parameters].map(([name, { weight }]) => [name, weight]));
}
