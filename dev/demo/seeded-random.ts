import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** The same `seed` gives the same draws on every machine. */
export function createSeededRandom(seed: number) {
  const generator = mersenne(seed);
  /** Both bounds are included. */
  const drawInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    drawInteger,
    drawBoolean: (probability: number) => uniformFloat64(generator) < probability,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)] as Item,
  };
}
