import { expect, test } from 'vitest';
import { runSync } from '../time/pausable';
import { decodeText } from './decode-text';
import { readZip, writeZip } from './zip';

const LIMITS = { maxEntryCount: 2, maxUnpackedBytes: 1000 };
const TOO_LARGE = expect.objectContaining({ code: 'tooLarge' });
const DECLARED_SIZE_OFFSET = 24;

test('a zip that unpacks past the limit is refused', () => {
  const zip = runSync(
    writeZip([
      ['a', new Uint8Array(600)],
      ['b', new Uint8Array(401)],
    ]),
  );
  expect(() => runSync(readZip(zip, LIMITS))).toThrow(TOO_LARGE);
});

test('a zip with too many entries is refused', () => {
  const zip = runSync(writeZip(['a', 'b', 'c'].map((path) => [path, ''])));
  expect(() => runSync(readZip(zip, LIMITS))).toThrow(TOO_LARGE);
});

test('an excluded entry does not count towards the size limit', () => {
  const zip = runSync(
    writeZip([
      ['small', 'text'],
      ['large', new Uint8Array(5000)],
    ]),
  );
  const files = runSync(readZip(zip, { ...LIMITS, isIncluded: (path) => path === 'small' }));
  expect([...files.keys()]).toEqual(['small']);
});

test('an entry that understates its size is not unpacked past it', () => {
  const zip = Buffer.from(runSync(writeZip([['a', new Uint8Array(100_000)]])));
  zip.writeUInt32LE(10, zip.lastIndexOf('PK\x01\x02') + DECLARED_SIZE_OFFSET);
  expect(runSync(readZip(zip, LIMITS)).get('a')).toHaveLength(10);
});

test('a truncated zip is damaged', () => {
  const zip = runSync(writeZip([['a', 'text']])).subarray(0, 40);
  expect(() => runSync(readZip(zip, LIMITS))).toThrow(expect.objectContaining({ code: 'damaged' }));
});

test.each(['txt', 'jpg'])('large .%s files read back whole', (extension) => {
  const text = Array.from({ length: 200_000 }, (_, index) => index).join('ñ');
  const files = ['a', 'b', 'c'].map((name) => [`${name}.${extension}`, name + text]);
  const zip = runSync(writeZip(files));
  const entries = runSync(readZip(zip, { maxEntryCount: 3, maxUnpackedBytes: 6_000_000 }));
  expect([...entries].map(([path, bytes]) => [path, decodeText(bytes)])).toEqual(files);
});
