import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://localhost/steady',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'steady@example.org',
  TOKEN_SECRET: 'x'.repeat(32),
};

test.each(Object.keys(required))('%s has no default', (name) => {
  expect(() => parseSettings({ ...required, [name]: '' })).toThrow(name);
});

test('a short TOKEN_SECRET is refused', () => {
  expect(() => parseSettings({ ...required, TOKEN_SECRET: 'short' })).toThrow('32 characters');
});

test('no proxy is trusted by default', () => {
  expect(parseSettings(required).PROXY_COUNT).toBe(0);
});
