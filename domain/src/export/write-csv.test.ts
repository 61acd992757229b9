import { expect, test } from 'vitest';
import { runSync } from '../time/pausable';
import { writeCsv } from './write-csv';

test('accents follow a byte-order mark', () => {
  expect(runSync(writeCsv([{ text: 'Mañana, "sí"' }], false))).toBe(
    '\ufeff"text"\r\n"Mañana, ""sí"""',
  );
});

test.each(['=1+1', '+34 600', '-2+3', '@SUM(A1)', ' =1', '=1\n+1', '\tx'])(
  '%j stays text',
  (text) => {
    expect(runSync(writeCsv([{ text }], false))).toContain(`"'${text}"`);
  },
);

test('a negative number stays a number', () => {
  expect(runSync(writeCsv([{ lng: -3.7 }], false))).toContain('"-3.7"');
});

test('a decimal-comma locale gets semicolons and commas', () => {
  expect(runSync(writeCsv([{ lat: 40.4, lng: -3.7 }], true))).toContain('"40,4";"-3,7"');
});
