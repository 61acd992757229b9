import { readdirSync } from 'node:fs';
import { server } from './server';

// Jest loads the whole app again for each file that it runs, so it runs only this one.
// `npm run test:phone -- -t '^health'` selects the tests of health.test.tsx.

const TEST_SUFFIX = '.test.tsx';

beforeAll(server.start);
beforeEach(server.resetTime);
afterAll(server.stop);

for (const fileName of readdirSync(__dirname).filter((name) => name.endsWith(TEST_SUFFIX))) {
  describe(fileName.replace(TEST_SUFFIX, ''), () => {
    jest.requireActual(`./${fileName}`);
  });
}
