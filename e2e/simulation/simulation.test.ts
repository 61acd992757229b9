import { expect, test } from 'vitest';
import { runSimulation } from './run-simulation';
import { CIRCLE, selectScenario, THREE_DEVICES } from './scenarios';

// Replay a failure with: npm run simulate -- --from SEED --seeds 1 --trace

const SEEDS = Array.from({ length: 300 }, (_, index) => index + 1);
const listSeeds = (scenario) => SEEDS.filter((seed) => selectScenario(seed) === scenario);

test.each(listSeeds(THREE_DEVICES))(
  'three devices converge and lose no acknowledged edit: seed %i',
  async (seed) => {
    expect((await runSimulation(seed, THREE_DEVICES)).violations).toEqual([]);
  },
);

test.each(listSeeds(CIRCLE))('a circle keeps all four invariants: seed %i', async (seed) => {
  expect((await runSimulation(seed, CIRCLE)).violations).toEqual([]);
});

test.each(listSeeds(CIRCLE).slice(0, 3))('seed %i gives the same trace twice', async (seed) => {
  const { trace } = await runSimulation(seed, CIRCLE);
  expect((await runSimulation(seed, CIRCLE)).trace).toEqual(trace);
});
