import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium } from './support/chromium';
import { DEFAULT_EMULATION } from './support/emulation';

/** Most pages close within seconds, before optimized code has repaid its compilation. */
const V8_FLAGS = [
  '--invocation-count-for-maglev=10000',
  '--invocation-count-for-turbofan=100000',
  '--no-wasm-dynamic-tiering',
  '--no-wasm-tier-up',
];

export default defineConfig({
  testDir: 'journeys',
  outputDir: 'test-results',
  globalSetup: ['../dev/testing/set-up-databases.ts', './support/build-dev-app.ts'],
  fullyParallel: true,
  forbidOnly: true,
  // With the phone tests' server, these use up to 88 of PostgreSQL's default 100 connections.
  workers: Math.min(availableParallelism(), 3),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: DEFAULT_EMULATION.viewport,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        ...CHROMIUM_ARGUMENTS,
        `--js-flags=${V8_FLAGS.join(' ')}`,
        '--use-fake-device-for-media-stream',
      ],
    },
  },
});
