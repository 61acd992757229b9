import { randomUUID } from 'node:crypto';
import { renderNote } from '@steady/dev/assistant/render-note';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { createRecordReader } from '@steady/server/records/find-records';
import { reloadApp } from '../support/app-activity';
import { chooseFile } from '../support/choose-file';
import { expect, goOffline, test } from '../support/fixtures';

const getMessageBox = (page) => page.getByRole('textbox', { name: 'Message to Alba' });
const getAnswers = (page) => page.getByRole('article', { name: /^Alba/ });
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const listRecords = (server, account, entity) =>
  createRecordReader(server.store, account.id).list(entity);

async function sendMessage(page, text) {
  await getMessageBox(page).fill(text);
  await pressButton(page, 'Send');
}

async function createAccountWithMessages(server, texts) {
  const account = await createTestAccount(server);
  for (const text of texts) {
    const message = { messageId: randomUUID(), channel: 'chat', language: 'en', text };
    await account.callApi('sendChatMessage', { ...message, ownerId: account.id });
  }
  return account;
}

async function choosePhoto(page, name, buffer) {
  await pressButton(page, 'Attach a photo');
  await chooseFile(page, 'Choose photo', { name, mimeType: 'image/jpeg', buffer });
}

test('check 2: after 20 messages the upgrade sheet appears and nothing is sent', async ({
  server,
  openApp,
}) => {
  const account = await createAccountWithMessages(server, Array(20).fill('Hello'));
  const page = await openApp({ account, path: '/assistant' });
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await expect(page.getByText('0 of 20 messages left today', { exact: true })).toBeVisible();

  await sendMessage(page, 'Help me cook pasta');

  await expect(page.getByRole('dialog', { name: 'No free messages left today' })).toBeVisible();
  await pressButton(page, 'Not now');
  await expect(getMessageBox(page)).toHaveValue('Help me cook pasta');
  expect(requestUrls).not.toContain(`${server.url}/api/assistant/send`);
  expect(await listRecords(server, account, 'chatMessage')).toHaveLength(40);
});

test('crisis wording with no messages left gets help, not the upgrade sheet', async ({
  server,
  openApp,
}) => {
  const account = await createAccountWithMessages(server, Array(20).fill('Hello'));
  const page = await openApp({ account, path: '/assistant' });

  await sendMessage(page, 'ya no quiero vivir');

  await expect(page.getByText('This message was not sent')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Get help now' })).toBeInViewport();
  await pressButton(page, 'Get help now');
  await expect(page).toHaveURL('/crisis');
});

test('check 10: a long-pressed reply is copied and pastes into another page', async ({
  server,
  openApp,
}) => {
  const account = await createAccountWithMessages(server, ['Help me make my bed']);
  const page = await openApp({ account, path: '/assistant', permissions: ['clipboard-write'] });

  await getAnswers(page).getByText('Smooth the sheet').hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await pressButton(page, 'Copy');
  await expect(page.getByText('Copied.')).toBeVisible();

  const otherApp = await page.context().newPage();
  await otherApp.setContent('<textarea></textarea>');
  await otherApp.getByRole('textbox').press('ControlOrMeta+V');
  await expect(otherApp.getByRole('textbox')).toHaveValue(
    'Make your bed: here are the steps.\n1. Clear the bed\n2. Smooth the sheet\n3. Put the bedding back',
  );
});

test('check 11: a photo of instructions becomes steps and a draft routine', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account, path: '/assistant' });
  const note = 'Fish tank\n\n1. Open the lid\n2. Add a pinch of food\n3. Close the lid';

  await choosePhoto(page, 'note.jpg', await renderNote(note));
  await expect(page.getByRole('img', { name: 'Attached photo' })).toBeVisible();
  await sendMessage(page, 'What are the steps?');

  await expect(getAnswers(page).getByRole('listitem')).toHaveText([
    '1.Open the lid',
    '2.Add a pinch of food',
    '3.Close the lid',
  ]);
  await pressButton(page, 'Add as routine steps');
  await expect(page.getByRole('textbox', { name: 'Routine name' })).toHaveValue('Fish tank');
  await expect(page.getByRole('button', { name: /^Step 2: Add a pinch of food/ })).toBeVisible();
  expect(await listRecords(server, account, 'routine')).toEqual([]);
});

test('a broken photo is refused by name', async ({ server, openApp }) => {
  const page = await openApp({ account: await createTestAccount(server), path: '/assistant' });

  await choosePhoto(page, 'recipe.jpg', Buffer.from('not an image'));

  await expect(page.getByRole('dialog').getByRole('status')).toContainText('recipe.jpg');
});

test('offline: the history and the draft stay, and a retry is answered', async ({
  server,
  openApp,
}) => {
  const account = await createAccountWithMessages(server, ['Hello']);
  const page = await openApp({ account, path: '/assistant' });
  await expect(getAnswers(page)).toHaveCount(1);
  await getMessageBox(page).fill('How do I say no?');
  await goOffline(page);
  await reloadApp(page);
  await expect(getAnswers(page)).toContainText('I am Alba');

  await pressButton(page, 'Send');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.context().setOffline(false);
  await pressButton(page, 'Try again');

  await expect(getAnswers(page).last()).toContainText('You are allowed to say no');
  await expect(getMessageBox(page)).toHaveValue('');
  await expect(page.getByText('18 of 20 messages left today')).toBeVisible();
});

test('showing earlier messages does not move the ones in view', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  const message = { role: 'user', channel: 'chat', language: 'en', date: '2027-06-10' };
  await account.writeEdits(
    Array.from({ length: 30 }, (_, age) => ({
      entity: 'chatMessage',
      id: `message-${age}`,
      data: { ...message, at: server.clock.now() - age * 1000, text: `Message ${age}` },
    })),
  );
  const page = await openApp({ account, path: '/assistant' });
  await expect(page.getByText('Message 0')).toBeInViewport();
  await page.getByRole('button', { name: 'Show earlier messages' }).scrollIntoViewIfNeeded();
  const { y } = await page.getByText('Message 19').boundingBox();

  await pressButton(page, 'Show earlier messages');

  await expect(page.getByText('Message 29')).toBeAttached();
  expect(await page.getByText('Message 19').boundingBox()).toMatchObject({ y });
});
