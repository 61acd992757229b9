import { grantPlan } from '@steady/dev/billing/grant-plan';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { reloadApp } from '../support/app-activity';
import { expect, goOffline, test } from '../support/fixtures';
import { linkAccounts, requestLink } from '../support/links';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getCurrentPlan = (page) => page.getByRole('group', { name: 'Your plan' });

test('plans: a full circle takes a second caregiver after buying Premium', async ({
  server,
  openApp,
}) => {
  const sam = await createTestAccount(server);
  await linkAccounts(sam, await createTestAccount(server, { displayName: 'Alex' }));
  await requestLink(sam, await createTestAccount(server, { displayName: 'Jo' }));
  const page = await openApp({ account: sam });

  await getButton(page, 'See request').click();
  await getButton(page, 'Accept').click();
  await expect(page.getByRole('heading', { name: 'Circle full – add a seat' })).toBeVisible();
  await getButton(page, 'Add a seat').click();
  await getButton(page, 'See plans').click();
  await getButton(page, 'Choose Premium').click();
  await expect(page.getByRole('dialog')).toContainText('Nothing is charged.');
  await getButton(page, 'Confirm purchase').click();
  await expect(getCurrentPlan(page)).toContainText('Premium');
  await getButton(page, 'Back').click();
  await getButton(page, 'Accept').click();

  await expect(getButton(page, 'See what Jo sees')).toBeVisible();
});

test("plans: freeing a Family seat ends the member's Premium at once", async ({
  server,
  openApp,
}) => {
  const sam = await createTestAccount(server);
  const alex = await createTestAccount(server, { displayName: 'Alex', role: 'caregiver' });
  await linkAccounts(sam, alex);
  await grantPlan(server, alex.id, 'family');
  const samPage = await openApp({ account: sam, path: '/settings/subscription' });
  const alexPage = await openApp({ account: alex, path: '/settings/seats' });
  await expect(getCurrentPlan(samPage)).toContainText(
    'You have a seat in the Family plan of Alex.',
  );

  await getButton(alexPage, 'Add 10 seats').click();
  await getButton(alexPage, 'Confirm purchase').click();
  await getButton(alexPage, 'Remove seat: Sam').click();

  await expect(alexPage.getByText('1 of 15 seats used')).toBeVisible();
  await expect(getCurrentPlan(samPage)).toContainText('Free');
});

test('plans: the cached entitlement lasts offline until it expires', async ({
  server,
  openApp,
}) => {
  const sam = await createTestAccount(server);
  await grantPlan(server, sam.id, 'premium');
  const page = await openApp({ account: sam, path: '/settings/subscription' });
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByText('Restored. You have Premium.')).toBeVisible();

  await goOffline(page);
  await reloadApp(page);
  await expect(getCurrentPlan(page)).toContainText('Premium');
  await page.clock.setSystemTime('2027-07-11T05:00:00Z');
  await reloadApp(page);

  await expect(getCurrentPlan(page)).toContainText('Free');
});
