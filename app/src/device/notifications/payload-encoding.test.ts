import { expect, test } from 'vitest';
import { decodePayload, encodePayload } from './payload-encoding';

const payload = { date: null, time: '08:00', targets: [{ dayOffset: 0 }] };

test('encodes a payload with a null value as a single string', () => {
  expect(Object.values(encodePayload(payload))).toEqual([expect.any(String)]);
});

test('decodes an encoded payload', () => {
  expect(decodePayload(encodePayload(payload))).toEqual(payload);
});

test('returns the data of a remote push unchanged', () => {
  expect(decodePayload({ path: '/circle' })).toEqual({ path: '/circle' });
});

test('returns null for a notification without data', () => {
  expect(decodePayload(undefined)).toBeNull();
});

test('returns null for malformed JSON', () => {
  expect(decodePayload({ payloadJson: '{' })).toBeNull();
});
