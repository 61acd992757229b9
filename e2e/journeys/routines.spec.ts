import { buildRoutineEdits, LAUNDRY, MORNING } from '@steady/dev/testing/routine-edits';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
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
  const page = await openApp({ newProfile: true });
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

test('a rejected routine shows each error beside its field and keeps its draft', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await createTestAccount(server) });
  await findButton(page, 'Start from an example').click();
  await findButton(page, 'Bedtime, 5 steps').click();
  await findButton(page, /^Step 2:/).click();
  await findField(page, 'What to do').fill('a'.repeat(81));
  await findField(page, 'Time').fill('soon');
  await findButton(page, /^Step 5:/).click();

  await findButton(page, 'Save routine').click();

  await expect(page.getByRole('group', { name: 'Step 2' }).getByRole('alert')).toHaveText([
    'This is too long. Use 80 characters or fewer.',
    'This time is not clear. Type it like 8:30 or 20:30.',
  ]);
  await reloadApp(page);
  await expect(findButton(page, /^Step 2: a{81},/)).toBeVisible();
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

test('Running late moves the steps and their reminders', async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const page = await openApp({ account: await createAccountWith(server, MORNING) });

  await findButton(page, 'Running late').click();
  await findButton(page, '+30 minutes: Morning').click();

  await expect(findButton(page, /^Brush teeth, 0?9:00/)).toBeVisible();
  await reloadApp(page);
  await expect(findHeading(page, 'Get dressed')).toBeVisible();
  await advanceTimeTo('2027-06-10T06:29:57Z');
  await expect.poll(() => readTitles(page)).toEqual(['Get dressed']);
});

test('a plan followed step by step resumes after the app closes', async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const page = await openApp({ account: await createAccountWith(server, LAUNDRY) });
  await findButton(page, 'Routines').click();
  await findButton(page, 'Start: Laundry').click();
  await findButton(page, 'Done').click();
  await expect(findHeading(page, 'Start the machine')).toBeVisible();
  await findButton(page, 'More time').click();
  await advanceTimeTo(new Date(server.clock.now() + 245_000).toISOString());
  await expect(page.getByRole('timer')).toHaveText('About 11 minutes left');
  await findButton(page, 'Back').click();
  await findButton(page, 'Back').click();
  const continueButton = findButton(page, 'Continue: Laundry, Start the machine');
  await expect(continueButton).toBeVisible();

  await reloadApp(page);
  await continueButton.click();

  await expect(findHeading(page, 'Laundry · step 2 of 3')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('About 11 minutes left');
});

test('a task for tomorrow is marked as different from usual', async ({ server, openApp }) => {
  const page = await openApp({ account: await createAccountWith(server, MORNING) });
  await findButton(page, /^Look ahead/).click();
  await expect(page.getByText('Nothing is different from usual.')).toBeVisible();

  await findButton(page, 'Add a task').click();
  await findField(page, 'What to do').fill('Post a letter');
  await findButton(page, 'Save task').click();

  await expect(page.getByRole('listitem').filter({ hasText: 'Post a letter' })).toContainText(
    'Only on this day',
  );
});

test('holding Calm opens Get help', async ({ server, openApp }) => {
  const page = await openApp({ account: await createTestAccount(server) });
  await findButton(page, 'Calm').hover();
  await page.mouse.down();
  await expect(findHeading(page, 'Get help')).toBeVisible();
  await page.mouse.up();
});

test("a caregiver's 18:00 step appears with its reminder, its author and Undo", async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const account = await createAccountWith(server, MORNING);
  const caregiver = await createTestAccount(server, { displayName: 'Alex' });
  await insertCareLink(server, account, caregiver, ['routinesEdit']);
  const ownerPage = await openApp({ account });
  const caregiverPage = await openApp({
    account: caregiver,
    path: `/people/${account.id}/routines`,
  });

  await findButton(caregiverPage, /^Morning, Every day/).click();
  await findButton(caregiverPage, 'Add step').click();
  await findField(caregiverPage, 'What to do').fill('Feed the cat');
  await findField(caregiverPage, 'Time').fill('6 pm');
  await findButton(caregiverPage, 'Save routine').click();

  const change = ownerPage.getByRole('group', { name: 'Changed by Alex' });
  await expect(change).toContainText('Added: Feed the cat · 18:00');
  await expect(findButton(ownerPage, 'Done: Feed the cat')).toBeVisible();
  await advanceTimeTo('2027-06-10T15:59:57Z');
  await expect.poll(() => readTitles(ownerPage)).toContain('Feed the cat');

  await findButton(change, 'Undo').click();
  await expect(findButton(caregiverPage, /^Morning, .* 3 steps$/)).toBeVisible();
});
