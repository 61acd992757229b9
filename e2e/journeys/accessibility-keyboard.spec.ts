import { buildRoutineEdits, MORNING, VITAMIN_EDIT } from '@steady/dev/testing/routine-edits';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { requestLink } from '@steady/dev/testing/test-links';
import { activateByKeyboard, typeByKeyboard } from '../support/accessibility/keyboard';
import { addCaregiver, listInboxTitles } from '../support/alerts';
import { expect, test } from '../support/fixtures';

const findButton = (page, name) => page.getByRole('button', { name, exact: true });
const findField = (page, name) => page.getByRole('textbox', { name, exact: true });
const findHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('accessibility: sign in and make a routine by keyboard', async ({ server, openApp }) => {
  const { credentials } = await createTestAccount(server);
  const page = await openApp({ path: '/sign-in' });

  await typeByKeyboard(findField(page, 'Email'), credentials.email);
  await typeByKeyboard(findField(page, 'Password'), `${credentials.password}\n`);
  await activateByKeyboard(findButton(page, 'Create routine'));
  await typeByKeyboard(findField(page, 'Routine name'), 'Morning');
  await typeByKeyboard(findField(page, 'What to do'), 'Wash');
  await activateByKeyboard(findButton(page, 'Save routine'));

  await expect(findButton(page, 'Done: Wash')).toBeVisible();
});

test('accessibility: Done keeps the focus from step to step', async ({ server, openApp }) => {
  const account = await createTestAccount(server, { textScale: 2 });
  await account.writeEdits(buildRoutineEdits(MORNING));
  const page = await openApp({ account });

  await activateByKeyboard(findButton(page, 'Step by step'));
  await activateByKeyboard(findButton(page, 'Done'));

  await expect(findHeading(page, 'Breakfast')).toBeInViewport();
  await expect(findButton(page, 'Done')).toBeFocused();
});

test('accessibility: save a check-in by keyboard', async ({ server, openApp }) => {
  const page = await openApp({ account: await createTestAccount(server) });

  await activateByKeyboard(findButton(page, 'How do I feel?'));
  await activateByKeyboard(page.getByRole('radio', { name: 'Anxious' }), 'Space');
  await activateByKeyboard(page.getByRole('radio', { name: '3 Medium' }), 'Space');
  await activateByKeyboard(findButton(page, 'Save check-in'));

  await expect(page.getByText('Check-in saved.')).toBeVisible();
});

test('accessibility: mark a dose by keyboard', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  await account.writeEdits([VITAMIN_EDIT]);
  const page = await openApp({ account });

  await activateByKeyboard(findButton(page, /^Taken: Vitamin D/));

  await expect(findButton(page, /^Vitamin D.*Taken at/)).toBeVisible();
});

test('accessibility: finish a calming activity by keyboard', async ({ openApp }) => {
  const page = await openApp({ path: '/calm' });

  await activateByKeyboard(findButton(page, /^Paced breathing/));
  await activateByKeyboard(findButton(page, 'Start'));
  await activateByKeyboard(findButton(page, 'Finish'));

  await expect(findHeading(page, 'How do you feel now?')).toBeFocused();
});

test('accessibility: write to the assistant by keyboard', async ({ server, openApp }) => {
  const page = await openApp({ account: await createTestAccount(server) });

  await activateByKeyboard(page.getByRole('tab', { name: 'Assistant' }));
  await typeByKeyboard(findField(page, 'Message to Alba'), 'Hello');
  await activateByKeyboard(findButton(page, 'Send'));

  await expect(page.getByRole('article', { name: /^Alba/ })).toBeVisible();
});

test('accessibility: accept a caregiver by keyboard', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  await requestLink(account, await createTestAccount(server, { displayName: 'Ana' }));
  const page = await openApp({ account });

  await activateByKeyboard(findButton(page, 'See request'));
  await activateByKeyboard(page.getByRole('checkbox', { name: 'See my routines' }), 'Space');
  await activateByKeyboard(findButton(page, 'Accept'));

  await expect(findHeading(page, 'What Ana can do')).toBeVisible();
  await expect(page.getByText('See my routines')).toBeVisible();
});

test('accessibility: alert a caregiver by keyboard', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  const caregiver = await addCaregiver(server, account, ['crisisAlerts']);
  const page = await openApp({ account });

  await activateByKeyboard(findButton(page, 'Get help'));
  await activateByKeyboard(findButton(page, 'Alert my caregivers'));

  await expect.poll(() => listInboxTitles(caregiver)).toEqual(['Sam needs help']);
});

test('accessibility: focus goes to a new screen’s heading, and back to its opener', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/calm' });

  await activateByKeyboard(findButton(page, 'Get help'));
  await expect(findHeading(page, 'Get help')).toBeFocused();
  await activateByKeyboard(findButton(page, 'Back'));

  await expect(findButton(page, 'Get help')).toBeFocused();
});

test('accessibility: Escape closes a card and focuses its tile', async ({ openApp }) => {
  const page = await openApp({ path: '/cards' });

  await activateByKeyboard(findButton(page, 'It is too loud'));
  await expect(page.getByRole('dialog', { name: 'It is too loud' })).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(findButton(page, 'It is too loud')).toBeFocused();
});

test('accessibility: a sheet holds the focus until it closes', async ({ server, openApp }) => {
  const page = await openApp({ account: await createTestAccount(server) });
  await activateByKeyboard(page.getByRole('tab', { name: 'More' }));
  await activateByKeyboard(findButton(page, 'Settings'));
  const focusInSheet = page.getByRole('dialog').locator(':focus');

  await activateByKeyboard(findButton(page, 'Sign out'));
  for (const key of ['Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab', 'Escape']) {
    await expect(focusInSheet).toBeVisible();
    await page.keyboard.press(key);
  }

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(findButton(page, 'Sign out')).toBeFocused();
});
