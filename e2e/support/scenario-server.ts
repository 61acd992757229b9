import { startTestServer } from '@steady/dev/testing/test-server';
import { afterAll } from 'vitest';

/** One server for the calling Vitest file: `const server = await startFileServer()`. */
export async function startFileServer(overrides) {
  const server = await startTestServer(overrides);
  afterAll(() => server.close());
  return server;
}
