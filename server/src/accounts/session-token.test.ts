import { SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { signToken, verifyToken } from './session-token';

const SECRET = 'a secret of at least 32 characters';
const IDENTITY = { accountId: 'account', sessionId: 'session' };
const CLAIMS = { jti: 'session', sub: 'account' };
const TOKEN = signToken(IDENTITY, SECRET);
const [HEADER, , SIGNATURE] = TOKEN.split('.');
const [, OTHER_CLAIMS] = signToken({ ...IDENTITY, accountId: 'another' }, SECRET).split('.');

function signWithJose(alg) {
  return new SignJWT(CLAIMS).setProtectedHeader({ alg }).sign(Buffer.from(SECRET));
}

test('a token is a standard HS256 JWT', async () => {
  expect(TOKEN).toBe(await signWithJose('HS256'));
});

test('a token gives back its identity', () => {
  expect(verifyToken(TOKEN, SECRET)).toEqual(IDENTITY);
});

test.each([
  ['no text', ''],
  ['another secret', signToken(IDENTITY, `${SECRET}!`)],
  ['changed claims', `${HEADER}.${OTHER_CLAIMS}.${SIGNATURE}`],
  ['a truncated signature', TOKEN.slice(0, -1)],
  ['an extra part', `${TOKEN}.${SIGNATURE}`],
  ['the algorithm "none"', new UnsecuredJWT(CLAIMS).encode()],
  ['another algorithm', await signWithJose('HS512')],
])('a token with %s is refused', (_name, token) => {
  expect(verifyToken(token, SECRET)).toBeNull();
});
