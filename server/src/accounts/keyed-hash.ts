import { createHmac } from 'node:crypto';

/** Keyed, so a copy of the database alone cannot be searched for a short code or an address. */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
