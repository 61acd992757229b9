import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,app,server,dev,e2e}/**/*.test.ts'],
    globalSetup: 'dev/testing/check-database-setting.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
