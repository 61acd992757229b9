import { describe, expect, test } from 'vitest';
import { runSync } from '../time/pausable';
import { readOpenBoard } from './open-board';
import { writeOpenBoard } from './write-open-board';
import { readZip, writeZip } from './zip';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="100%"/>';
const SVG_IMAGE = { mimeType: 'image/svg+xml', bytes: new TextEncoder().encode(SVG) };

const encodeJson = (value) => Buffer.from(JSON.stringify(value));
const readCards = (board) => readOpenBoard(encodeJson(board)).boards[0].cards;
const readTexts = (board) => readCards(board).map(({ text }) => text);

function readArchive(files) {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    typeof content === 'string' ? content : encodeJson(content),
  ]);
  return readOpenBoard(runSync(writeZip(entries)));
}

describe('a board', () => {
  test('is read in grid order, with buttons outside the grid last', () => {
    const buttons = [
      { id: 'x', label: 'outside' },
      { id: '1', label: 'second' },
      { id: 0, label: 'first' },
    ];
    const grid = {
      order: [
        [null, '0'],
        [1, 'absent', 0],
      ],
    };
    expect(readTexts({ buttons, grid })).toEqual(['first', 'second', 'outside']);
  });

  test('may have null buttons and no grid', () => {
    expect(readTexts({ buttons: [null, { label: ' Hello ' }, { label: 7 }] })).toEqual([
      'Hello',
      '7',
    ]);
  });

  test('takes its labels from the strings of its locale', () => {
    const strings = { en: { ':time': 'time' }, es: { ':time': 'hora' } };
    const buttons = [{ label: ':time' }, { label: 'constructor' }];
    expect(readTexts({ locale: 'es-MX', strings, buttons })).toEqual(['hora', 'constructor']);
  });

  test('saved with a byte-order mark, CRLF and decomposed accents reads the same', () => {
    const text = '\uFEFF{\r\n"buttons": [{"label": "Ban\u0303o"}]\r\n}\r\n';
    expect(readOpenBoard(Buffer.from(text)).boards[0].cards).toEqual([{ text: 'Baño' }]);
  });

  test.each([
    ['rgb( 255, 0,  16) ', '#ff0010'],
    ['rgba(0, 0, 0, 0.5)', '#808080'],
    ['#4CAF50', '#4caf50'],
    ['#fa0', '#ffaa00'],
    ['url(x)', undefined],
  ])('has the color %s read as %s', (color, expected) => {
    const [card] = readCards({ buttons: [{ label: 'a', background_color: color }] });
    expect(card.color).toBe(expected);
  });

  test.each([
    ['base64 with the wrong type', `data:image/png;base64,${btoa(SVG)}`],
    ['percent encoding', `data:image/svg+xml,${encodeURIComponent(SVG)}`],
    ['plain text', `data:image/svg+xml;utf8,${SVG}`],
  ])('may embed an image as %s', (_encoding, data) => {
    const [card] = readCards({
      buttons: [{ label: 'a', image_id: 0 }],
      images: [{ id: '0', data }],
    });
    expect(card.image).toEqual(SVG_IMAGE);
  });

  test.each([
    ['remoteImages', { label: 'a', image_id: 'remote' }],
    ['missingImages', { label: 'a', image_id: 'absent' }],
    ['missingImages', { label: 'a', image_id: 'html' }],
    ['missingLinks', { label: 'a', load_board: { path: 'absent.obf' } }],
    ['sounds', { label: 'a', sound_id: 1 }],
    ['actions', { label: 'a', action: ':clear' }],
    ['unlabeledButtons', { label: ' ', image_id: 'remote' }],
  ])('reports %s for the button %j', (name, button) => {
    const images = [
      { id: 'remote', url: 'https://example.org/a.png' },
      { id: 'html', data: 'data:text/html,<p>' },
    ];
    const { omissions } = readOpenBoard(encodeJson({ buttons: [button], images }));
    expect(Object.entries(omissions).filter(([, count]) => count > 0)).toEqual([[name, 1]]);
  });
});

describe('an archive', () => {
  const home = {
    name: 'Home',
    buttons: [{ label: 'Eat', image_id: 1, load_board: { path: 'food.obf' } }],
  };
  const food = { name: 'Food', buttons: [] };

  test('has its root board first, even inside a directory zipped by macOS', () => {
    const { boards, omissions } = readArchive({
      'set/food.obf': food,
      'set/home.obf': home,
      'set/manifest.json': { root: 'home.obf' },
      '__MACOSX/set/._home.obf': 'metadata',
    });
    expect(boards.map(({ name }) => name)).toEqual(['Home', 'Food']);
    expect(omissions.unreadableBoards).toBe(0);
  });

  test('resolves links between boards without a manifest', () => {
    const { boards } = readArchive({ 'home.obf': home, 'food.obf': food });
    expect(boards[0].cards[0].linkedBoardIndex).toBe(1);
  });

  test("finds an image through the manifest when the board's path is wrong", () => {
    const { boards } = readArchive({
      'manifest.json': { paths: { images: { 1: 'images/symbols/eat.svg' } } },
      'home.obf': { ...home, images: [{ id: 1, path: '/symbols/eat.svg' }] },
      'images\\symbols\\eat.svg': SVG,
    });
    expect(boards[0].cards[0].image).toEqual(SVG_IMAGE);
  });

  test('with one damaged board yields the others and reports it', () => {
    const result = readArchive({ 'home.obf': home, 'food.obf': '{"buttons": [' });
    expect(result).toMatchObject({
      boards: [{ name: 'Home' }],
      omissions: { unreadableBoards: 1 },
    });
  });
});

test.each([
  ['an empty file', 'unreadable', () => new Uint8Array()],
  ['other JSON', 'unreadable', () => encodeJson({ name: 'package' })],
  ['a zip with no board', 'unreadable', () => runSync(writeZip([['a.txt', 'text']]))],
  ['truncated JSON', 'invalidJson', () => Buffer.from('{"buttons": [')],
  ['a file over 100 MB', 'tooLarge', () => new Uint8Array(100 * 1024 * 1024 + 1)],
  ['10,001 buttons', 'tooManyCards', () => encodeJson({ buttons: Array(10_001).fill({}) })],
  [
    '1,001 boards',
    'tooManyCards',
    () => runSync(writeZip(Array.from({ length: 1001 }, (_, index) => [`${index}.obf`, '']))),
  ],
])('%s is refused as %s', (_description, code, createBytes) => {
  expect(() => readOpenBoard(createBytes())).toThrow(expect.objectContaining({ code }));
});

describe('an exported archive', () => {
  const boards = [
    {
      name: 'Main',
      cards: [{ text: 'Sí', spokenText: 'Sí, gracias', color: '#6baea0', image: SVG_IMAGE }],
    },
    { name: 'School', cards: [{ text: 'Lunch', linkedBoardIndex: 2 }] },
    { name: 'Lunch', cards: [{ text: 'Soup', isHidden: true, image: SVG_IMAGE }] },
  ];

  test('reads back as the same boards', () => {
    expect(readOpenBoard(runSync(writeOpenBoard(boards, 'es'))).boards).toEqual(boards);
  });

  test('gives other apps a button for each board that no card leads to', () => {
    const files = runSync(
      readZip(runSync(writeOpenBoard(boards, 'es')), {
        maxEntryCount: 5,
        maxUnpackedBytes: 10_000,
      }),
    );
    const root = JSON.parse(Buffer.from(files.get('boards/board-1.obf')));
    expect(root.buttons.map(({ label, load_board }) => [label, load_board?.path])).toEqual([
      ['Sí', undefined],
      ['School', 'boards/board-2.obf'],
    ]);
  });
});
