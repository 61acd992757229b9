import { createTestAccount } from '@steady/dev/testing/test-account';
import { createCameraPhoto, inspectImage } from '@steady/dev/testing/test-photos';
import { reloadApp } from '../support/app-activity';
import { chooseFile } from '../support/choose-file';
import { expect, goOffline, test } from '../support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const closeCard = (page) => getButton(page.getByRole('dialog'), 'Back').click();

test('offline: a card is made, put first, deleted and restored', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account, path: '/cards', offline: true });

  await getButton(page, 'Edit cards').click();
  await getButton(page, 'Add card').click();
  await page.getByRole('textbox', { name: 'Words on the card' }).fill('I want to go home');
  await getButton(page, 'Choose a picture').click();
  await page.getByLabel('Search pictures').fill('casa');
  await getButton(page, 'Home').click();
  await page.getByRole('radio', { name: 'Green' }).click();
  await getButton(page, 'Save card').click();

  await getButton(page, 'Reorder').click();
  await page.getByRole('button', { name: /^\d+\. I want to go home/ }).click();
  await getButton(page, 'Put first: I want to go home').click();
  await expect(page.getByText('1. I want to go home')).toBeAttached();
  await getButton(page, 'Back').click();

  await getButton(page, 'I want to go home').click();
  await getButton(page, 'Delete card').click();
  await expect(getButton(page, 'Add card')).toBeVisible();
  await expect(getButton(page, 'I want to go home')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'I want to go home')).toBeVisible();
});

test('offline: typed text fits a small screen, flips and is stored', async ({ openApp }) => {
  const text =
    'WHERE IS MY MUM? I have an appointment with Dr Martínez and the waiting room is overwhelming.';
  const page = await openApp({
    path: '/cards',
    viewport: { width: 320, height: 568 },
    offline: true,
  });

  await getButton(page, 'Type something to show').click();
  await page.getByRole('textbox', { name: 'What do you want to say?' }).fill(text);
  await getButton(page, 'Show').click();
  await expect(page.getByRole('heading', { name: text })).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Flip to face the other person').click();
  await expect(getButton(page, 'Flip to face me')).toBeVisible();

  await closeCard(page);
  await reloadApp(page);
  await expect(getButton(page, text)).toBeVisible();
});

test('offline: quiet mode explains, answers and lets two people type', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account, path: '/cards', offline: true });

  await getButton(page, "I can't speak right now").click();
  await expect(page.getByText('I can understand you.')).toBeVisible();
  await expect(page.getByText(/paused until 0?7:3\d, except for medication/)).toBeVisible();
  await getButton(page, 'Wait').click();
  await expect(page.getByRole('heading', { name: 'Wait' })).toBeVisible();
  await closeCard(page);

  await getButton(page, 'Type to each other').click();
  await page.getByRole('textbox', { name: 'My message' }).fill('Where is the exit?');
  await getButton(page, 'Show message').click();
  await page.getByRole('textbox', { name: 'Please type your answer here' }).fill('On the left');
  await getButton(page, 'Show message').click();
  await expect(page.getByText('Where is the exit?')).toBeVisible();
  await expect(page.getByText('On the left')).toBeVisible();
});

test('offline: a large, rotated photo shows upright on a second device, with no GPS', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  const phone = await openApp({ account, path: '/cards/edit' });
  const tablet = await openApp({ account, path: '/cards' });
  const { buffer } = await createCameraPhoto(6000, 4000);
  const inspectCardImage = async (page) =>
    inspectImage(await getButton(page, 'My dog').locator('img').getAttribute('src'));
  const expectedImage = { format: 'jpeg', width: 512, height: 768, hasExif: false };

  await getButton(phone, 'Add card').click();
  await phone.getByRole('textbox', { name: 'Words on the card' }).fill('My dog');
  await getButton(phone, 'Choose a picture').click();
  await chooseFile(phone, 'Choose photo', { name: 'dog.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(phone, 'Change picture')).toBeVisible();
  await getButton(phone, 'Save card').click();
  expect(await inspectCardImage(phone)).toEqual(expectedImage);

  await expect(getButton(tablet, 'My dog').locator('img')).toBeAttached();
  await goOffline(tablet);
  await reloadApp(tablet);
  expect(await inspectCardImage(tablet)).toEqual(expectedImage);
});

test('a file that is not an image is refused by name', async ({ openApp }) => {
  const page = await openApp({ path: '/cards/new' });
  await getButton(page, 'Choose a picture').click();

  await chooseFile(page, 'Choose photo', {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByText('“notes.jpg” was not added')).toBeVisible();
  await expect(page.getByText('This file is not an image')).toBeVisible();
});

test('with 500 cards, a tapped card is on the page by the next frame', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  await account.writeEdits(
    Array.from({ length: 500 }, (_, index) => ({
      entity: 'card',
      id: `card-${index}`,
      data: {
        text: `Card ${index}`,
        color: 'blue',
        picture: null,
        groupId: null,
        order: index - 500,
      },
    })),
  );
  const page = await openApp({ account, path: '/cards' });

  const shownText = await getButton(page, 'Card 1').evaluate(async (button) => {
    button.click();
    await new Promise(requestAnimationFrame);
    return document.querySelector('[aria-modal] h1')?.textContent;
  });

  expect(shownText).toBe('Card 1');
  expect(await page.getByText(/^Card \d+$/).count()).toBeLessThan(60);
});
