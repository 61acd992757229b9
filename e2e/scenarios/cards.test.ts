import { randomUUID } from 'node:crypto';
import { createLocalSubject } from '@steady/app/data/subject/subject';
import { exportBoards } from '@steady/app/features/board-files/export-boards';
import { importBoards } from '@steady/app/features/board-files/import-boards';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { createCameraPhoto } from '@steady/dev/testing/test-photos';
import { buildImportUndo, planBoardImport } from '@steady/domain/cards/board-import';
import { buildCardDeletion, buildCardEdit } from '@steady/domain/cards/card-edits';
import { buildCardLibrary, loadCardRecords } from '@steady/domain/cards/card-library';
import { buildStarterCard } from '@steady/domain/cards/starter-cards';
import { readOpenBoard } from '@steady/domain/formats/open-board';
import { sessionsTable } from '@steady/server/accounts/tables';
import { beforeEach, describe, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
const YES_CARD = buildStarterCard('yes', 'yes');
const OWN_CARD = { ...YES_CARD, id: 'own', text: 'My card', usesStarterText: false, order: 12 };
let account, phone;

beforeEach(async () => {
  account = await createTestAccount(server);
  phone = await signInTestClient(server, account);
});

async function loadLibrary({ reader }) {
  const texts = { mainGroupName: 'Main', getStarterText: (name) => name };
  return buildCardLibrary(await loadCardRecords(reader), texts);
}

async function listMainTexts(client) {
  await client.sync.syncNow();
  return (await loadLibrary(client)).groups[0].cards.map(({ text }) => text);
}

test('two devices that change the same starter card offline still have twelve', async () => {
  const tablet = await signInTestClient(server, account);
  await phone.writeEdits([buildCardEdit({ ...YES_CARD, color: 'red' })]);
  await tablet.writeEdits([buildCardEdit({ ...YES_CARD, color: 'blue' })]);
  await phone.sync.syncNow();
  expect(await listMainTexts(tablet)).toHaveLength(12);
});

test('a deleted starter card does not come back on a new device', async () => {
  await phone.writeEdits(buildCardDeletion(YES_CARD));
  await phone.sync.syncNow();
  expect(await listMainTexts(await signInTestClient(server, account))).not.toContain('yes');
});

describe('a card made offline before the session expired', () => {
  beforeEach(async () => {
    await phone.writeEdits([buildCardEdit(OWN_CARD)]);
    await server.store.remove(sessionsTable, { accountId: account.id });
    expect(await phone.sync.syncNow()).toBe('sessionExpired');
  });

  test('syncs when the same user signs in again', async () => {
    const samePhone = await signInTestClient(server, account, phone.device);
    await samePhone.sync.syncNow();
    expect(await listMainTexts(await signInTestClient(server, account))).toContain('My card');
  });

  test('is not shown to another user of the device', async () => {
    const otherUser = await signInTestClient(server, await createTestAccount(server), phone.device);
    expect(await listMainTexts(otherUser)).not.toContain('My card');
  });
});

describe('a board import', async () => {
  const image = { mimeType: 'image/jpeg', bytes: (await createCameraPhoto()).buffer };
  const boards = [
    { name: 'Home', cards: [{ text: 'Food', linkedBoardIndex: 1, image }] },
    {
      name: 'Food',
      cards: [{ text: 'Soup', spokenText: 'Soup, please', color: '#ff0000', image }],
    },
  ];
  const listImageRows = () => phone.database.execute('SELECT id FROM images');

  async function runImport(client, importedBoards, overrides) {
    const plan = planBoardImport(importedBoards, await loadLibrary(client), {
      importId: randomUUID(),
      fallbackName: 'Imported',
    });
    await importBoards(plan, {
      subject: createLocalSubject(client.workspace, client.personId),
      images: client.images,
      photos: client.device.photos,
      signal: new AbortController().signal,
      onProgress: () => undefined,
      ...overrides,
    });
    return plan;
  }

  test('makes groups that keep their links, spoken text and color', async () => {
    await runImport(phone, boards);
    const [, home, food] = (await loadLibrary(phone)).groups;
    expect(home.cards).toMatchObject([{ text: 'Food', linkedGroupId: food.id }]);
    expect(food.cards).toMatchObject([{ spokenText: 'Soup, please', color: '#ff0000' }]);
  });

  test('stores a shared image once', async () => {
    await runImport(phone, boards);
    expect(await listImageRows()).toHaveLength(1);
  });

  test('shortens a long label and still speaks all of it', async () => {
    const text = 'a'.repeat(200);
    await runImport(phone, [{ name: '', cards: [{ text }] }]);
    const [, { cards }] = (await loadLibrary(phone)).groups;
    expect(cards).toMatchObject([{ text: `${'a'.repeat(119)}…`, spokenText: text }]);
  });

  test('that is repeated doubles nothing', async () => {
    await runImport(phone, boards);
    const expectedLibrary = await loadLibrary(phone);
    await runImport(phone, boards);
    expect(await loadLibrary(phone)).toEqual(expectedLibrary);
  });

  test('that is canceled changes nothing', async () => {
    await runImport(phone, boards, { signal: AbortSignal.abort() });
    expect((await loadLibrary(phone)).groups).toHaveLength(1);
    expect(await listImageRows()).toEqual([]);
  });

  test('that fails while saving changes nothing', async () => {
    await phone.database.execute(
      `CREATE TRIGGER fail_card_insert BEFORE INSERT ON records WHEN new.entity = 'card'
       BEGIN SELECT raise(ABORT, 'disk full'); END`,
    );
    await expect(runImport(phone, boards)).rejects.toMatchObject({ name: 'StorageError' });
    expect((await loadLibrary(phone)).groups).toHaveLength(1);
    expect(await listImageRows()).toEqual([]);
  });

  test('that is undone keeps a card that the user added to its group', async () => {
    const { importId, groups } = await runImport(phone, boards);
    await phone.writeEdits([buildCardEdit({ ...OWN_CARD, groupId: groups[0].id })]);

    await phone.writeEdits(buildImportUndo(await loadLibrary(phone), importId).undoEdits);

    expect((await loadLibrary(phone)).groups).toHaveLength(1);
    expect((await listMainTexts(phone)).slice(12)).toEqual(['My card']);
  });

  test('of an export gives another account the same boards', async () => {
    async function exportAndRead(client) {
      const readPicture = async ({ imageId }) =>
        imageId ? client.images.readImageFile(imageId) : null;
      const { bytes } = await exportBoards(await loadLibrary(client), 'en', readPicture);
      return readOpenBoard(bytes).boards;
    }
    await runImport(phone, boards);
    const otherPhone = await signInTestClient(server, await createTestAccount(server));

    await runImport(otherPhone, await exportAndRead(phone));

    expect(await exportAndRead(otherPhone)).toEqual(await exportAndRead(phone));
  });
});
