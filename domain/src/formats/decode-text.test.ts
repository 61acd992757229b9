import { expect, test } from 'vitest';
import { decodeText } from './decode-text';

const TEXT = 'Baño “sí”';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte-order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('Baño \x93sí\x94', 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(bytes)).toBe(TEXT);
});
