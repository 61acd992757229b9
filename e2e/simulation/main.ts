import { parseArgs } from 'node:util';
import { runSimulation } from './run-simulation';
import { selectScenario } from './scenarios';

function parsePositiveInteger(optionName: string, text: string): number {
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  console.error(`--${optionName} must be a positive integer, not "${text}"`);
  process.exit(2);
}

const { values: options } = parseArgs({
  options: {
    from: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '1000' },
    trace: { type: 'boolean', default: false },
  },
});
const firstSeed = parsePositiveInteger('from', options.from);
const seedCount = parsePositiveInteger('seeds', options.seeds);
const startUsage = process.cpuUsage();
let failureCount = 0;

for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
  const scenario = selectScenario(seed);
  const { trace, violations } = await runSimulation(seed, scenario);
  if (options.trace) console.log(trace.join('\n'));
  if (violations.length === 0) continue;
  failureCount += 1;
  console.error(`Seed ${seed} (${scenario.name}): ${[...new Set(violations)].join('; ')}`);
}

const { user, system } = process.cpuUsage(startUsage);
const cpuMsPerSeed = Math.round((user + system) / 1000 / seedCount);
console.log(`${failureCount} of ${seedCount} seeds failed; ${cpuMsPerSeed} ms of CPU time a seed`);
if (failureCount > 0) {
  console.log('Replay one with: npm run simulate -- --from SEED --seeds 1 --trace');
  process.exitCode = 1;
}
