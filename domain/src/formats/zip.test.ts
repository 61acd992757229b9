import { expect, test } from 'vitest';
import { readZip, writeZip } from './zip';

const LIMITS = { maxEntryCount: 2, maxUnpackedBytes: 1000 };
const TOO_LARGE = expect.objectContaining({ code: 'tooLarge' });
const DECLARED_SIZE_OFFSET = 24;

test('a zip that unpacks past the limit is refused', () => {
  const zip = writeZip([
    ['a', new Uint8Array(600)],
    ['b', new Uint8Array(401)],
  ]);
  expect(() => readZip(zip, LIMITS)).toThrow(TOO_LARGE);
});

test('a zip with too many entries is refused', () => {
  const zip = writeZip(['a', 'b', 'c'].map((path) => [path, '']));
  expect(() => readZip(zip, LIMITS)).toThrow(TOO_LARGE);
});

test('an excluded entry does not count towards the size limit', () => {
  const zip = writeZip([
    ['small', 'text'],
    ['large', new Uint8Array(5000)],
  ]);
  const files = readZip(zip, { ...LIMITS, isIncluded: (path) => path === 'small' });
  expect([...files.keys()]).toEqual(['small']);
});

test('an entry that understates its size is not unpacked past it', () => {
  const zip = Buffer.from(writeZip([['a', new Uint8Array(1_000_000)]]));
  zip.writeUInt32LE(10, zip.lastIndexOf('PK\x01\x02') + DECLARED_SIZE_OFFSET);
  expect(readZip(zip, LIMITS).get('a')).toHaveLength(10);
});

test('a truncated zip is damaged', () => {
  const zip = writeZip([['a', 'text']]).subarray(0, 40);
  expect(() => readZip(zip, LIMITS)).toThrow(expect.objectContaining({ code: 'damaged' }));
});
