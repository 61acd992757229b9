import { expect, test } from 'vitest';
import { decodeText } from '../formats/decode-text';
import { readZip, writeZip } from '../formats/zip';
import { runSync } from '../time/pausable';
import { readExportFile, writeExportFile } from './export-file';

const stamp = { updatedAt: 1, updatedBy: 'ana', deviceId: 'phone' };
const at = Date.parse('2027-06-10T06:05Z');
const records = [
  { ...stamp, entity: 'zoneChange', id: 'z', data: { zone: 'Europe/Madrid', from: 0 } },
  {
    ...stamp,
    entity: 'medicationRevision',
    id: 'r',
    data: { recordId: 'm', at, before: { name: 'Ácido fólico' }, after: null },
  },
  { ...stamp, entity: 'doseRecord', id: 'd', data: { medicationId: 'm', status: 'taken', at } },
];
const document = {
  format: 'steady-export',
  version: 1,
  exportedAt: '2027-06-10T07:00:00.000Z',
  people: [{ id: 'ana', name: '../Ana Ñ', records }],
  serverData: null,
};
const image = { mimeType: 'image/jpeg', bytes: new Uint8Array([1, 2, 3]) };
const bytes = runSync(writeExportFile(document, new Map([['photo', image]]), false));
const entries = runSync(readZip(bytes, { maxEntryCount: 10, maxUnpackedBytes: 10_000 }));

test('a written file reads back whole', () => {
  expect(runSync(readExportFile(bytes))).toEqual({
    document,
    imageFiles: new Map([['photo', { bytes: image.bytes }]]),
  });
});

test('a file that was unpacked and zipped again reads the same', () => {
  const rezipped = runSync(
    writeZip([...entries].map(([path, content]) => [`steady export\\${path}`, content])),
  );
  expect(runSync(readExportFile(rezipped))).toEqual(runSync(readExportFile(bytes)));
});

test("a dose's CSV row has its deleted medication's name and the local time", () => {
  expect(decodeText(entries.get('csv/1--ana-n/doseRecord.csv'))).toContain(
    '"Ácido fólico","m","taken","2027-06-10 08:05"',
  );
});

test.each([
  ['notAnExport', new TextEncoder().encode('hello')],
  ['notAnExport', runSync(writeZip([['other.json', '{}']]))],
  [
    'newerVersion',
    runSync(writeZip([['steady.json', JSON.stringify({ ...document, version: 2 })]])),
  ],
  ['damaged', bytes.subarray(0, 200)],
  ['damaged', runSync(writeZip([['steady.json', '{"format":']]))],
])('refuses a file as %s', (reason, input) => {
  expect(() => runSync(readExportFile(input))).toThrow(expect.objectContaining({ reason }));
});
