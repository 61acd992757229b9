import { expect, test } from 'vitest';
import { decodeText } from './decode-text';
import { readZip, writeZipInChunks } from './zip';

test.each(['compressed.txt', 'stored.jpg'])(
  '%s reads back whole from several chunks',
  async (path) => {
    const text = Array.from({ length: 200_000 }, (_, index) => index).join('ñ');
    const zip = await writeZipInChunks([[path, text]]);
    const entries = readZip(zip, { maxEntryCount: 1, maxUnpackedBytes: 2_000_000 });
    expect(decodeText(entries.get(path))).toBe(text);
  },
);
