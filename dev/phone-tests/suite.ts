import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';
import { server } from './server';

// Jest loads the whole app again for each file that it runs, so it runs only this one.
// `npm run test:phone -- -t '^health'` selects the tests of health.test.tsx.

const TEST_SUFFIX = '.test.tsx';
/** No flow in these files differs by platform, so each runs under one preset. Others run under both. */
const SINGLE_PLATFORMS = {
  alerts: 'ios',
  assistant: 'ios',
  circle: 'ios',
  health: 'ios',
  insights: 'ios',
  monitoring: 'ios',
  sharing: 'ios',
  shell: 'ios',
  'storage-faults': 'ios',
  support: 'ios',
  accounts: 'android',
  cards: 'android',
  family: 'android',
  'file-formats': 'android',
  guardians: 'android',
  plans: 'android',
  'routine-editing': 'android',
  today: 'android',
};

beforeAll(server.start);
beforeEach(server.resetTime);
afterAll(server.stop);

const suiteNames = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith(TEST_SUFFIX))
  .map((fileName) => fileName.replace(TEST_SUFFIX, ''))
  .filter((name) => !SINGLE_PLATFORMS[name] || SINGLE_PLATFORMS[name] === Platform.OS);

describe.each(suiteNames)('%s', (name) => {
  jest.requireActual(`./${name}${TEST_SUFFIX}`);
});
