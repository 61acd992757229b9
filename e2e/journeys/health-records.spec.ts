import { readFile } from 'node:fs/promises';
import { buildAppointmentEdit, buildLogEdit } from '@steady/dev/testing/health-edits';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { APPOINTMENT_PAGE_SIZE } from '@steady/domain/health/appointments';
import { addDays } from '@steady/domain/time/local-date';
import { chooseFile } from '../support/choose-file';
import { expect, test } from '../support/fixtures';

test('search finds the oldest of ten years of entries, ignoring case and accents', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  const edits = Array.from({ length: 3653 }, (_, age) =>
    buildLogEdit(`entry${age}`, {
      date: addDays('2027-06-10', -age),
      text: age === 3652 ? 'Migraña' : `Ordinary day ${age}`,
    }),
  );
  while (edits.length > 0) await account.writeEdits(edits.splice(0, 1000));
  const page = await openApp({ account, path: '/health?tab=log' });

  await page.getByRole('textbox', { name: 'Search the log' }).fill('MIGRANA');

  await expect(page.getByText('Migraña')).toBeVisible();
  await page.getByRole('textbox', { name: 'Search the log' }).fill('ordinary');
  await expect(page.getByText('3,652 entries found')).toBeVisible();
  expect(await page.getByText(/^Ordinary day/).count()).toBeLessThan(200);
});

test('a calendar file is previewed, imported and exported', async ({ server, openApp }) => {
  const lines = [
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'SUMMARY:<b>Logopedia</b>',
    'DTSTART;TZID=GMT Standard Time:20270611T100000',
    'RRULE:FREQ=WEEKLY;COUNT=3',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  const file = {
    name: 'clinic.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(lines.join('\r\n')),
  };
  const page = await openApp({
    account: await createTestAccount(server),
    path: '/health?tab=appointments',
  });

  await page.getByRole('button', { name: 'Import or export' }).click();
  await chooseFile(page, 'Choose a calendar file', file);
  await page.getByRole('button', { name: 'Import 3 appointments' }).click();

  await expect(
    page.getByRole('button', { name: '<b>Logopedia</b>, Tomorrow, 11:00' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Import or export' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export 3 appointments' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'DTSTART:20270625T090000Z',
  );
});

test('scrolling loads the next page of past appointments', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  await account.writeEdits(
    Array.from({ length: APPOINTMENT_PAGE_SIZE + 1 }, (_, index) =>
      buildAppointmentEdit(`visit-${index}`, {
        title: `Visit ${index}`,
        date: addDays('2027-06-09', -index),
        start: null,
      }),
    ),
  );
  const page = await openApp({ account, path: '/health?tab=appointments' });
  await page.getByRole('button', { name: 'Show past' }).click();
  const titles = page.getByText(/^Visit/);
  await expect(titles.first()).toHaveText('Visit 0');

  // The list renders a few more rows after each scroll, and `toPass` has only the test's timeout.
  await expect(async () => {
    await titles.last().evaluate((title) => title.scrollIntoView());
    expect(await titles.last().textContent()).toBe(`Visit ${APPOINTMENT_PAGE_SIZE}`);
  }).toPass({ intervals: [50] });
});
