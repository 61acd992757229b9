import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,app,server,dev,e2e}/**/*.test.ts'],
    globalSetup: 'dev/testing/check-database-setting.ts',
    // No test replaces a module, so files can share one load of the server's code.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
