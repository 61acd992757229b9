import { readFile } from 'node:fs/promises';
import { createCameraPhoto } from '@steady/dev/testing/test-photos';
import { readOpenBoard } from '@steady/domain/formats/open-board';
import { reloadApp } from '../support/app-activity';
import { chooseFile } from '../support/choose-file';
import { expect, goOffline, test } from '../support/fixtures';

function chooseBoard(page, board) {
  const buffer = Buffer.from(JSON.stringify(board));
  return chooseFile(page, 'Choose a file', {
    name: 'board.obf',
    mimeType: 'application/json',
    buffer,
  });
}

test('offline: a board is previewed, imported, exported and undone', async ({ openApp }) => {
  const page = await openApp({ path: '/cards/files' });
  await goOffline(page, { cacheImages: true });
  await reloadApp(page);

  await chooseBoard(page, {
    name: 'Lunch',
    buttons: [
      { label: 'Soup', image_id: 1 },
      { label: 'Bread', image_id: 2 },
    ],
    images: [
      { id: 1, data: (await createCameraPhoto()).dataUri },
      { id: 2, url: '/bread.png' },
    ],
  });
  await expect(page.getByText('1 picture that is only a web address.')).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 cards' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export cards' }).click();
  const { boards } = readOpenBoard(await readFile(await (await download).path()));
  expect(
    boards.map(({ name, cards }) => [name, cards.filter(({ image }) => image).length]),
  ).toEqual([
    ['My cards', 12],
    ['Lunch', 1],
  ]);

  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect(page.getByText('The imported cards are removed.')).toBeVisible();
  await expect(page.getByText('“board.obf” is imported')).toBeHidden();
});

test('markup in an imported name and SVG stays inert', async ({ server, openApp }) => {
  const probeUrl = `${server.url}/probe`;
  const markup = `<img src="${probeUrl}">`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40">
    <script>fetch('${probeUrl}')</script><image href="${probeUrl}" width="40" height="40"/></svg>`;
  const page = await openApp({ path: '/cards/files' });
  const requestedUrls = [];
  page.context().on('request', (request) => requestedUrls.push(request.url()));

  await chooseBoard(page, {
    name: markup,
    buttons: [{ label: markup, image_id: 1 }],
    images: [{ id: 1, data: `data:image/svg+xml;base64,${btoa(svg)}` }],
  });
  await page.getByRole('button', { name: 'Import 1 card' }).click();
  await page.getByRole('button', { name: 'See the cards' }).click();

  const card = page.getByRole('button', { name: markup, exact: true });
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 40);
  await expect(card).toHaveText(markup);
  expect(requestedUrls).not.toContain(probeUrl);
});
