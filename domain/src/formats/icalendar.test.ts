import { describe, expect, test } from 'vitest';
import { MAX_CALENDAR_BYTES } from '../calendar/limits';
import { readCalendar } from './icalendar';

const YEAR_2027 = { from: '2027-01-01', to: '2027-12-31', zone: 'Europe/Madrid' };

const buildCalendar = (...parts) =>
  ['BEGIN:VCALENDAR', ...parts.flat(), 'END:VCALENDAR'].join('\r\n');
const buildEvent = (...lines) => ['BEGIN:VEVENT', 'UID:one', ...lines, 'END:VEVENT'];
const listStarts = (...parts) =>
  readCalendar(buildCalendar(...parts), YEAR_2027).events.map(({ start }) => start);

describe('times', () => {
  test.each([
    ['UTC', ':20270705T100000Z', '2027-07-05T10:00:00Z'],
    ['floating', ':20270705T100000', '2027-07-05T08:00:00Z'],
    ['all-day', ';VALUE=DATE:20270705', '2027-07-05'],
    ['all-day without VALUE', ':20270705', '2027-07-05'],
    ['IANA zone', ';TZID=America/Mexico_City:20270705T100000', '2027-07-05T16:00:00Z'],
    ['prefixed zone', ';TZID=/example.org/1/Europe/London:20270705T100000', '2027-07-05T09:00:00Z'],
    ['Windows zone', ';TZID=GMT Standard Time:20270705T100000', '2027-07-05T09:00:00Z'],
    [
      'region label',
      ';TZID="(UTC-06:00) Central Time (US & Canada)":20270705T100000',
      '2027-07-05T15:00:00Z',
    ],
    [
      'unquoted city label',
      ';TZID=(UTC+00:00) Dublín, Lisboa:20270705T100000',
      '2027-07-05T09:00:00Z',
    ],
    ['daylight-saving gap', ';TZID=Europe/Madrid:20270328T023000', '2027-03-28T01:30:00Z'],
  ])('%s', (_name, value, expected) => {
    expect(listStarts(buildEvent(`DTSTART${value}`))).toEqual([expected]);
  });

  test('a zone that only the file defines follows its daylight-saving rules', () => {
    const buildObservance = (name, from, to, month) => [
      `BEGIN:${name}`,
      'DTSTART:16010101T020000',
      `TZOFFSETFROM:${from}`,
      `TZOFFSETTO:${to}`,
      `RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=${month}`,
      `END:${name}`,
    ];
    const zone = [
      'BEGIN:VTIMEZONE',
      'TZID:Clinic',
      ...buildObservance('DAYLIGHT', '+0300', '+0400', 4),
      ...buildObservance('STANDARD', '+0400', '+0300', 10),
      'END:VTIMEZONE',
    ];
    const event = buildEvent('DTSTART;TZID=Clinic:20270401T100000', 'RRULE:FREQ=WEEKLY;COUNT=2');
    expect(listStarts(event, zone)).toEqual(['2027-04-01T07:00:00Z', '2027-04-08T06:00:00Z']);
  });

  test("the period is dated in the reader's zone and includes its last day", () => {
    const event = buildEvent('DTSTART:20271231T223000Z', 'RRULE:FREQ=HOURLY;COUNT=2');
    expect(listStarts(event)).toEqual(['2027-12-31T22:30:00Z']);
  });
});

describe('repeats', () => {
  const WEEKLY = ['DTSTART;TZID=Europe/Madrid:20270322T100000', 'RRULE:FREQ=WEEKLY;COUNT=3'];
  const [FIRST, SECOND, THIRD] = [
    '2027-03-22T09:00:00Z',
    '2027-03-29T08:00:00Z',
    '2027-04-05T08:00:00Z',
  ];

  test('a series keeps its wall time across a daylight-saving change', () => {
    expect(listStarts(buildEvent(...WEEKLY))).toEqual([FIRST, SECOND, THIRD]);
  });

  test.each(['20270329T080000Z', '20270329T100000', '20270329'])(
    'EXDATE %s removes one occurrence',
    (value) => {
      expect(listStarts(buildEvent(...WEEKLY, `EXDATE:${value}`))).toEqual([FIRST, THIRD]);
    },
  );

  test.each(['20270329T080000Z', '20270329', '20270405T075959Z'])(
    'UNTIL %s ends after two occurrences',
    (until) => {
      expect(listStarts(buildEvent(WEEKLY[0], `RRULE:FREQ=WEEKLY;UNTIL=${until}`))).toEqual([
        FIRST,
        SECOND,
      ]);
    },
  );

  test('RDATE adds an occurrence', () => {
    expect(listStarts(buildEvent(WEEKLY[0], 'RDATE:20270405T080000Z'))).toEqual([FIRST, THIRD]);
  });

  test('an override before its series moves one occurrence', () => {
    const moved = buildEvent('RECURRENCE-ID:20270329T080000Z', 'DTSTART:20270330T150000Z');
    expect(listStarts(moved, buildEvent(...WEEKLY))).toEqual([
      FIRST,
      '2027-03-30T15:00:00Z',
      THIRD,
    ]);
  });

  test('a cancelled occurrence is left out', () => {
    const cancelled = buildEvent('RECURRENCE-ID:20270329T080000Z', 'STATUS:CANCELLED');
    expect(listStarts(buildEvent(...WEEKLY), cancelled)).toEqual([FIRST, THIRD]);
  });

  test('THISANDFUTURE moves the later occurrences too', () => {
    const moved = buildEvent(
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270329T080000Z',
      'DTSTART:20270329T090000Z',
    );
    expect(listStarts(buildEvent(...WEEKLY), moved)).toEqual([
      FIRST,
      '2027-03-29T09:00:00Z',
      '2027-04-05T09:00:00Z',
    ]);
  });

  test('an occurrence can move into the period from outside it', () => {
    const series = buildEvent('DTSTART:20261221', 'RRULE:FREQ=WEEKLY;COUNT=2');
    const moved = buildEvent(
      'RECURRENCE-ID;TZID=Romance Standard Time:20261228T000000',
      'DTSTART:20270104',
    );
    expect(listStarts(series, moved)).toEqual(['2027-01-04']);
  });

  test('a monthly series on the 31st skips shorter months', () => {
    expect(listStarts(buildEvent('DTSTART:20270131', 'RRULE:FREQ=MONTHLY;COUNT=2'))).toEqual([
      '2027-01-31',
      '2027-03-31',
    ]);
  });

  test('a rule that never matches terminates', () => {
    expect(
      listStarts(buildEvent('DTSTART:20270101', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30')),
    ).toEqual(['2027-01-01']);
  });
});

describe('events that share a UID', () => {
  test('the highest SEQUENCE wins', () => {
    expect(
      listStarts(buildEvent('SEQUENCE:2', 'DTSTART:20270202'), buildEvent('DTSTART:20270101')),
    ).toEqual(['2027-02-02']);
  });

  test('equal versions with different starts are separate events', () => {
    expect(listStarts(buildEvent('DTSTART:20270101'), buildEvent('DTSTART:20270202'))).toEqual([
      '2027-01-01',
      '2027-02-02',
    ]);
  });
});

describe('encodings', () => {
  const text = buildCalendar(
    buildEvent('DTSTART:20270705', 'SUMMARY:Revisión\\, niño', 'LOCATION:Sala\\n2'),
  );

  test.each([
    ['text with a byte-order mark', `\uFEFF${text}`],
    ['LF line ends', text.replaceAll('\r\n', '\n')],
    ['CR line ends', text.replaceAll('\r\n', '\r')],
    ['decomposed accents', text.normalize('NFD')],
    ['a fold before a space', text.replace(' niño', '\r\n  niño')],
    ['an unrelated malformed line', text.replace('UID:one', 'ORGANIZER;CN=Clinic')],
    ['a space before a fold in a date', text.replace('20270705', '2027 \r\n 0705')],
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['Windows-1252', Buffer.from(text, 'latin1')],
    [
      'a fold inside a UTF-8 character',
      Buffer.from(Buffer.from(text).toString('latin1').replace('\xC3', '\xC3\r\n '), 'latin1'),
    ],
  ])('%s', (_name, source) => {
    expect(readCalendar(source, YEAR_2027).events).toEqual([
      { title: 'Revisión, niño', start: '2027-07-05', place: 'Sala\n2' },
    ]);
  });
});

test.each([
  ['notCalendar', 'title,start'],
  ['truncated', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:20270101'],
  ['tooLarge', ' '.repeat(MAX_CALENDAR_BYTES + 1)],
  [
    'tooManyOccurrences',
    buildCalendar(buildEvent('DTSTART:20270101T100000', 'RRULE:FREQ=SECONDLY')),
  ],
])('a file is refused as %s', (reason, source) => {
  expect(() => readCalendar(source, YEAR_2027)).toThrow(expect.objectContaining({ reason }));
});
