import type { ServerContext } from '@steady/server/context';

/** Returns the lines to print: one sign-in each. */
export function seedDemo(_context: ServerContext): Promise<string[]> {
  return Promise.resolve([]);
}
