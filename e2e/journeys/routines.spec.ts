import { buildRoutineEdits, MORNING } from '@steady/dev/testing/routine-edits';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { reloadApp } from '../support/app-activity';
import { doubleTap } from '../support/double-tap';
import { expect, goOffline, readNotifications, test } from '../support/fixtures';
import { signUp } from '../support/sign-up';

const findButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const findField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
const findHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const readTitles = async (page) => (await readNotifications(page)).map(({ title }) => title);

// Reminder journeys jump to just before the due time, so that planning never races the clock.

async function createAccountWith(server, ...routines) {
  const account = await createTestAccount(server);
  await account.writeEdits(routines.flatMap(buildRoutineEdits));
  return account;
}

test('check 1: a new account makes a routine, sees it on Today and is reminded', async ({
  openApp,
  advanceTimeTo,
}) => {
  const page = await openApp();
  await signUp(page, { email: 'sam@example.org', password: 'plum kettle window' });
  await expect(findHeading(page, 'No routine yet')).toBeVisible();

  await findButton(page, 'Create routine').click();
  await findField(page, 'Routine name').fill('Morning');
  await findField(page, 'What to do').fill('Brush teeth');
  await findField(page, 'Time').fill('830');
  await findButton(page, 'Add step').click();
  await findField(page, 'What to do').fill('Breakfast');
  await findButton(page, 'Save routine').click();

  await expect(findButton(page, 'Done: Brush teeth')).toBeVisible();
  await expect(findButton(page, /^Breakfast, 0?8:40/)).toBeVisible();
  await advanceTimeTo('2027-06-10T06:29:00Z');
  expect(await readTitles(page)).toEqual([]);
  await advanceTimeTo('2027-06-10T06:29:57Z');
  await expect.poll(() => readTitles(page)).toEqual(['Brush teeth']);
  await advanceTimeTo('2027-06-10T06:40:01Z');
  await expect.poll(() => readTitles(page)).toContain('Breakfast');
});

test('edit offline, reload offline, reconnect: a second device shows it', async ({
  server,
  openApp,
}) => {
  const account = await createAccountWith(server, MORNING);
  const phone = await openApp({ account });
  const tablet = await openApp({ account });
  await expect(findHeading(phone, 'Get dressed')).toBeVisible();
  await goOffline(phone);

  await findButton(phone, 'Done: Get dressed').click();
  await expect(findHeading(phone, 'Breakfast')).toBeVisible();
  await reloadApp(phone, '/routines/morning');
  await findButton(phone, /^Step 2: Breakfast/).click();
  await findField(phone, 'What to do').fill('Porridge');
  await findButton(phone, 'Save routine').click();
  await expect(findHeading(phone, 'Porridge')).toBeVisible();
  await reloadApp(phone);
  await expect(findHeading(phone, 'Porridge')).toBeVisible();
  await expect(findHeading(tablet, 'Get dressed')).toBeVisible();

  await phone.context().setOffline(false);

  await expect(findHeading(tablet, 'Porridge')).toBeVisible();
});

test("Done at 00:10 marks yesterday's 23:40 step and leaves today's", async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const routine = { name: 'Late', steps: [{ title: 'Lock up', time: '23:40' }] };
  const page = await openApp({ account: await createAccountWith(server, routine) });
  await advanceTimeTo('2027-06-11T22:10:00Z');
  await expect(findHeading(page, 'Now · Yesterday, 23:40 · 10 minutes')).toBeVisible();

  await doubleTap(findButton(page, 'Done: Lock up').first());

  await expect(findButton(page, 'Lock up, Yesterday, 23:40 · Done')).toBeVisible();
  await expect(findHeading(page, 'Next · 23:40 · 10 minutes')).toBeVisible();
});

test('holding Calm opens Get help', async ({ server, openApp }) => {
  const page = await openApp({ account: await createTestAccount(server) });
  await findButton(page, 'Calm').hover();
  await page.mouse.down();
  await expect(findHeading(page, 'Get help')).toBeVisible();
  await page.mouse.up();
});
