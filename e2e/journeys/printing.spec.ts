import { renderCardSheet } from '@steady/app/features/printing/documents/card-sheet';
import { renderPage } from '@steady/app/features/printing/documents/page';
import { loadI18n } from '@steady/app/i18n/i18n';
import {
  buildAppointmentEdit,
  buildLogEdit,
  buildMedicationEdit,
} from '@steady/dev/testing/health-edits';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { expect, test } from '../support/fixtures';
import { capturePrintedHtml, countPdfPages, openDocument } from '../support/printing';

test('the appointment pack has the chosen language and sections, and no "Only me" entry', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  await account.writeEdits([
    buildMedicationEdit(),
    buildAppointmentEdit('visit', { questions: ['Will it hurt?'] }),
    buildLogEdit('shared', { text: 'Slept well' }),
    buildLogEdit('private', { text: 'Slept at a friend', onlyMe: true }),
  ]);
  const page = await openApp({ account, path: '/health/appointments/visit' });
  await page.getByRole('button', { name: 'Print an appointment pack' }).click();
  for (const name of ['Allergies', 'How I communicate', 'Daily log'])
    await page.getByRole('checkbox', { name }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  const pack = await openDocument(page, await capturePrintedHtml(page));

  await expect(pack.getByRole('heading', { level: 2 })).toHaveText([
    'Mis preguntas',
    'Medicación',
    'Dosis tomadas',
    'Emociones',
    'Detonantes más frecuentes',
    'Diario',
  ]);
  await expect(pack.getByRole('row', { name: 'Examplol' })).toContainText('Todos los días · 8:00');
  await expect(pack.getByText(/^Slept/)).toHaveText(['Slept well']);
});

test('a long support passport fits one page of A4 and of Letter', async ({ server, openApp }) => {
  const items = Array.from(
    { length: 7 },
    (_, index) => `Tell me what will happen before step ${index} starts`,
  );
  const commNotes = 'Ask one question at a time. '.repeat(20);
  const data = {
    commNotes,
    whatHelps: items,
    whatMakesItWorse: items,
    sensoryTriggers: items,
    calmingStrategies: items,
  };
  const account = await createTestAccount(server);
  await account.writeEdits([{ entity: 'profile', id: 'self', data }]);
  const page = await openApp({ account, path: '/print/passport' });

  const passport = await openDocument(page, await capturePrintedHtml(page));

  await expect(passport.getByRole('listitem')).toHaveCount(28);
  expect([await countPdfPages(passport, 'A4'), await countPdfPages(passport, 'Letter')]).toEqual([
    1, 1,
  ]);
});

test("markup in a card's text and SVG stays inert in print", async ({ page }) => {
  const text = '"><script>document.title="ran"</script>';
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" onload="top.document.title=`ran`" width="9" height="9"/>';
  const dataUri = `data:image/svg+xml;base64,${btoa(svg)}`;
  const card = { text, color: '"><hr>', picture: { kind: 'image', imageId: 'symbol' } };
  const context = { t: (await loadI18n('en')).t, loadPicture: () => Promise.resolve(dataUri) };
  const content = await renderCardSheet([card], 'large', context);

  const sheet = await openDocument(page, renderPage(content, 'en', { regular: '', bold: '' }));

  await expect(sheet.getByText(text)).toBeVisible();
  await expect(sheet.locator(`img[src="${dataUri}"]`)).toBeVisible();
  await expect(sheet.locator('script, svg, hr')).toHaveCount(0);
  await expect(sheet).toHaveTitle('Sheet of cards');
});
