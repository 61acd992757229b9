import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const SCRIPT_PATH = join(import.meta.dirname, 'check-build-settings.ts');

test.each([
  ['production', '', 1],
  ['preview', 'http://steady.example.org', 1],
  ['production', 'https://steady.example.org', 0],
  ['development', '', 0],
])('a %s build with the API URL %j exits with %i', (profile, apiUrl, expectedStatus) => {
  const { status } = spawnSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH], {
    env: { ...process.env, EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: apiUrl },
  });
  expect(status).toBe(expectedStatus);
});
