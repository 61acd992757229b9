import { createHmac, timingSafeEqual } from 'node:crypto';
import { base64url, decodeJwt } from 'jose';

// jose signs and verifies on the thread pool, where every request would queue behind password
// hashes and image conversions.

export interface Identity {
  accountId: string;
  sessionId: string;
}

const HEADER = base64url.encode(JSON.stringify({ alg: 'HS256' }));

function buildToken(encodedClaims: string, secret: string): string {
  const signedText = `${HEADER}.${encodedClaims}`;
  return `${signedText}.${createHmac('sha256', secret).update(signedText).digest('base64url')}`;
}

export function signToken({ accountId, sessionId }: Identity, secret: string): string {
  return buildToken(base64url.encode(JSON.stringify({ jti: sessionId, sub: accountId })), secret);
}

/** Null unless `token` is, byte for byte, what `signToken` returns for its claims. */
export function verifyToken(token: string, secret: string): Identity | null {
  const [, encodedClaims = ''] = token.split('.');
  const actual = Buffer.from(token);
  const expected = Buffer.from(buildToken(encodedClaims, secret));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) return null;
  const { sub: accountId, jti: sessionId } = decodeJwt(token);
  return accountId && sessionId ? { accountId, sessionId } : null;
}
