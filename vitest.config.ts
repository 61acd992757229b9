import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,app,server,dev,e2e}/**/*.test.ts'],
    globalSetup: 'dev/testing/set-up-databases.ts',
    setupFiles: 'dev/testing/seed-properties.ts',
    // No test replaces a module, so files can share one load of the server's code.
    isolate: false,
    // The default is one worker on two cores, and scenarios often wait for PostgreSQL or a timeout.
    maxWorkers: 3,
    // A larger young generation means fewer garbage collections.
    execArgv: ['--max-semi-space-size=64'],
    // Concurrent tests start servers, and PostgreSQL allows 100 connections by default.
    maxConcurrency: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
