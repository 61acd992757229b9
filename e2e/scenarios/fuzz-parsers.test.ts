import { CalendarError } from '@steady/domain/calendar/limits';
import { inviteCodeSchema } from '@steady/domain/circle/invite-code';
import { formatTelUrl, parsePhoneNumber } from '@steady/domain/crisis/phone-number';
import { ExportFileError } from '@steady/domain/export/export-document';
import { readExportFile, writeExportFile } from '@steady/domain/export/export-file';
import { prepareRestore } from '@steady/domain/export/prepare-restore';
import { wallTimeSchema } from '@steady/domain/fields';
import { readCalendar } from '@steady/domain/formats/icalendar';
import { readOpenBoard } from '@steady/domain/formats/open-board';
import { OpenBoardError } from '@steady/domain/formats/open-board-limits';
import { writeZip } from '@steady/domain/formats/zip';
import { ApiError } from '@steady/domain/api/errors';
import { formatDataUri, parseDataUri } from '@steady/domain/images/image-data';
import { readImageSize } from '@steady/domain/images/image-size';
import { syncRecordSchema } from '@steady/domain/records/record';
import { runSync } from '@steady/domain/time/pausable';
import { parseWallTime } from '@steady/domain/time/wall-time';
import { reencodeImage } from '@steady/server/images/reencode-image';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildMutatedBytes,
  buildMutatedJson,
  EDGE_STRINGS,
  getFuzzOptions,
} from '../support/fuzzing';
import { SAMPLE_IMAGE, SAMPLES } from './permission-matrix/entity-cases';

// Each parser either returns a valid result or throws its own error type.

const encodeText = (text) => new TextEncoder().encode(text);
const encodeJson = (value) => encodeText(JSON.stringify(value));

function checkParser(arbitrary, runCount, checkInput, RefusalError) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    try {
      await checkInput(input);
    } catch (error) {
      if (!RefusalError || !(error instanceof RefusalError)) throw error;
    }
  });
  return fc.assert(property, getFuzzOptions(runCount));
}

function buildTypedText(tokens) {
  const token = fc.oneof(
    { arbitrary: fc.constantFrom(...'0123456789', ...tokens), weight: 12 },
    fc.constantFrom(...EDGE_STRINGS, '８', '٣', '½', 'ß', 'ﬁ'),
  );
  return fc.array(token, { maxLength: 8 }).map((parts) => parts.join(''));
}

test('a typed time is a valid wall time or null', () =>
  checkParser(buildTypedText([':', '.', ' ', 'h', 'pm', 'a. m.']), 3000, (text) => {
    expect(wallTimeSchema.nullable().safeParse(parseWallTime(text)).success).toBe(true);
  }));

test('a phone number yields a URL with nothing but keypad characters', () =>
  checkParser(buildTypedText([...'+*#(), ;x', '(0)', 'ext', 'tel:']), 3000, (text) => {
    const number = parsePhoneNumber(text);
    if (number) expect(formatTelUrl(number)).toMatch(/^tel:([+*]|%23)?\d+(,\d+)?$/);
  }));

test('an accepted invite code is canonical', () =>
  checkParser(buildTypedText([...'oIlUaz -']), 3000, (text) => {
    const { success, data } = inviteCodeSchema.safeParse(text);
    if (success) expect(data).toMatch(/^[0-9A-HJKMNP-TV-Z]{6}$/);
  }));

test('a damaged board file yields valid cards or an OpenBoardError', () => {
  const button = { id: 1, label: 'Yes', image_id: 'i', load_board: { id: 'b', path: 'b.obf' } };
  const board = {
    id: 'b',
    name: 'Home',
    locale: 'es',
    strings: { es: { Yes: 'Sí' } },
    buttons: ['rgba(999, 0.5, 1, 7)', '#abcd'].map((background_color) => ({
      ...button,
      background_color,
    })),
    grid: { order: [[1, null]] },
    images: [{ id: 'i', data: SAMPLE_IMAGE }],
  };
  const manifest = { root: 'b.obf', paths: { boards: { b: 'b.obf' }, images: { i: 'i.png' } } };
  const packBoard = (manifestJson) =>
    runSync(
      writeZip(
        Object.entries({ 'manifest.json': encodeJson(manifestJson), 'b.obf': encodeJson(board) }),
      ),
    );
  const file = fc.oneof(
    buildMutatedJson(board).map(encodeJson),
    buildMutatedJson(manifest).map(packBoard),
    buildMutatedBytes(encodeJson(board)),
    buildMutatedBytes(packBoard(manifest)),
  );
  function checkFile(bytes) {
    for (const card of readOpenBoard(bytes).boards.flatMap(({ cards }) => cards)) {
      expect(card.text).toMatch(/^[^\0\p{Surrogate}]+$/u);
      expect(card.color ?? '#ffffff').toMatch(/^#[\da-f]{6}$/);
    }
  }
  return checkParser(file, 1000, checkFile, OpenBoardError);
});

const CALENDAR_LINES = `BEGIN:VCALENDAR
METHOD:PUBLISH
X-WR-TIMEZONE:Europe/Madrid
BEGIN:VTIMEZONE
TZID:Custom
BEGIN:STANDARD
DTSTART:20261025T030000
TZOFFSETFROM:+0200
TZOFFSETTO:+0100
RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU
END:STANDARD
END:VTIMEZONE
BEGIN:VEVENT
UID:1
SUMMARY:Dentist
DTSTART;TZID=Custom:20270610T090000
DURATION:PT30M
RRULE:FREQ=WEEKLY;INTERVAL=1;BYDAY=TH;UNTIL=20270801T000000Z
EXDATE;TZID=Europe/Madrid:20270617T090000
RDATE;VALUE=DATE:20270612
END:VEVENT
BEGIN:VEVENT
UID:1
RECURRENCE-ID;RANGE=THISANDFUTURE;TZID=Custom:20270624T090000
DTSTART:20270625T100000Z
DTEND:20270625T110000Z
END:VEVENT
END:VCALENDAR`;

test('a damaged calendar yields valid dates or a CalendarError', () => {
  const tokens = CALENDAR_LINES.split(/([:;=\n])/);
  const badTokens = [
    'SECONDLY',
    '0',
    '-1',
    '99999999999',
    '00000000',
    '99991231T235960',
    '"',
    'COUNT',
    'BYSETPOS',
  ];
  const edit = fc.tuple(
    fc.noBias(fc.nat(tokens.length - 1)),
    fc.oneof(fc.constantFrom(...badTokens, ...EDGE_STRINGS), fc.constantFrom(...tokens)),
  );
  const file = fc.oneof(
    fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => {
      const replacements = new Map(edits);
      return tokens.map((token, index) => replacements.get(index) ?? token).join('');
    }),
    buildMutatedBytes(encodeText(CALENDAR_LINES)),
  );
  function checkFile(source) {
    const { events } = readCalendar(source, {
      from: '2027-06-01',
      to: '2027-06-30',
      zone: 'Europe/Madrid',
    });
    expect(events.filter(({ start }) => !/^2027-0[56]-\d\d/.test(start))).toEqual([]);
  }
  return checkParser(file, 500, checkFile, CalendarError);
});

// With a quadratic pattern, these two inputs take many minutes.
test('a calendar with a zone name of a million letters is read', () => {
  const source = CALENDAR_LINES.replace('TZID=Custom', `TZID=${'x'.repeat(1_000_000)}`);
  const { events } = readCalendar(source, { from: '2027-06-10', to: '2027-06-10', zone: 'UTC' });
  expect(events).toMatchObject([{ start: '2027-06-10T09:00:00Z' }]);
});

test('a time with a million spaces is read', () => {
  expect(parseWallTime(`8${' '.repeat(1_000_000)}30`)).toBe('08:30');
});

test('a damaged export yields records that sync and export, or an ExportFileError', () => {
  const stamp = { id: 'self', updatedAt: 1, updatedBy: 'ana', deviceId: 'phone' };
  const buildDocument = (record) => ({
    format: 'steady-export',
    version: 1,
    exportedAt: '2027-06-10T07:00:00.000Z',
    people: [{ id: 'ana', name: 'Ana', records: [record] }],
    serverData: null,
  });
  const packDocument = (document) => runSync(writeZip([['steady.json', encodeJson(document)]]));
  const records = Object.entries(SAMPLES).map(([entity, data]) => ({ ...stamp, entity, data }));
  const file = fc.oneof(
    fc
      .constantFrom(...records)
      .chain(buildMutatedJson)
      .map(buildDocument)
      .map(packDocument),
    buildMutatedJson(buildDocument(records[0])).map(packDocument),
    buildMutatedBytes(packDocument(buildDocument(records[0]))),
  );
  function checkFile(bytes) {
    const { document } = runSync(readExportFile(bytes));
    const [person] = document.people;
    const plan = runSync(prepareRestore(person, 'owner', 2));
    for (const record of plan.records)
      expect(syncRecordSchema.safeParse(record).error).toBeUndefined();
    runSync(
      writeExportFile(
        { ...document, people: [{ ...person, records: plan.records }] },
        new Map(),
        false,
      ),
    );
  }
  return checkParser(file, 1000, checkFile, ExportFileError);
});

test('a damaged image is re-encoded with a readable size, or refused', () => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="4"><rect width="9" height="4"/></svg>';
  const jpegHeader = [0xff, 0xd8, 0xff, 0xe0, 0, 4, 0, 0, 0xff, 0xc0, 0, 11, 8, 0, 1, 0, 1, 1, 1];
  const samples = [parseDataUri(SAMPLE_IMAGE).bytes, encodeText(svg), new Uint8Array(jpegHeader)];
  async function checkImage(bytes) {
    const image = parseDataUri(formatDataUri({ mimeType: 'image/png', bytes }));
    if (!image) return;
    expect(() => readImageSize(image)).not.toThrow();
    expect(readImageSize(await reencodeImage(image)).width).toBeLessThanOrEqual(2048);
  }
  return checkParser(fc.oneof(...samples.map(buildMutatedBytes)), 200, checkImage, ApiError);
});
