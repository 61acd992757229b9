import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,app,server,dev,e2e}/**/*.test.ts'],
    globalSetup: 'dev/testing/set-up-databases.ts',
    setupFiles: 'dev/testing/seed-properties.ts',
    // No test replaces a module, so files can share one load of the server's code.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
