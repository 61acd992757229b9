import { buildCheckInEdit } from '@steady/dev/testing/insight-records';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { linkAccounts } from '@steady/dev/testing/test-links';
import { expect, goOffline, test } from '../support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getCheckbox = (page, name) => page.getByRole('checkbox', { name });
const getSection = (page, title) => page.getByRole('listitem').filter({ hasText: title });

async function createPeople(server) {
  const sam = await createTestAccount(server);
  const alex = await createTestAccount(server, { displayName: 'Alex', role: 'caregiver' });
  await sam.writeEdits([buildCheckInEdit('2027-06-10T05:00Z', 'anxious', 4)]);
  return { sam, alex };
}

async function createCode(page) {
  await getButton(page, 'Invite a caregiver').click();
  await getButton(page, 'Create invite code').click();
  return page.getByRole('img', { name: 'Your invite code' }).innerText();
}

async function enterCode(page, code) {
  await getButton(page, 'Enter a code').click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await getButton(page, 'Send request').click();
}

test('check 3: a code entered after 25 hours says "Code expired"', async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const { sam, alex } = await createPeople(server);
  const code = await createCode(await openApp({ account: sam, path: '/circle' }));
  await advanceTimeTo('2027-06-11T06:01:00Z');
  const alexPage = await openApp({ account: alex });

  await enterCode(alexPage, code);

  await expect(alexPage.getByText('Code expired', { exact: true })).toBeVisible();
});

test('check 4: without the emotions permission, Emotions shows "Not shared"', async ({
  server,
  openApp,
}) => {
  const { sam, alex } = await createPeople(server);
  const samPage = await openApp({ account: sam, path: '/circle' });
  const alexPage = await openApp({ account: alex });

  await enterCode(alexPage, (await createCode(samPage)).toLowerCase());
  await expect(alexPage.getByText('Waiting for an answer')).toBeVisible();
  await getButton(samPage, 'See request: Alex').click();
  await expect(samPage.getByRole('checkbox', { checked: false })).toHaveCount(9);
  await getCheckbox(samPage, 'See my routines').check();
  await getButton(samPage, 'Accept').click();
  await getButton(alexPage, /^Sam,/).click();

  await expect(getSection(alexPage, 'Emotions')).toContainText('Not shared');
  await expect(getButton(alexPage, 'Routines')).toBeVisible();
});

test('circle: shared data leaves the screen after a minute offline, until reconnecting', async ({
  server,
  openApp,
}) => {
  const { sam, alex } = await createPeople(server);
  await linkAccounts(sam, alex, ['emotions']);
  const page = await openApp({ account: alex, path: `/people/${sam.id}` });
  await getButton(page, /^Last check-in/).click();
  const checkIn = page
    .getByText(/Anxious/)
    .filter({ visible: true })
    .first();
  await expect(page).toHaveURL(/emotions$/);
  await expect(checkIn).toBeVisible();

  await goOffline(page);
  await page.clock.fastForward('01:01');
  await expect(page.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
  await expect(page.getByText(/Anxious|Not shared/)).toHaveCount(0);
  await page.context().setOffline(false);

  await expect(checkIn).toBeVisible();
  await expect(page).toHaveURL(/emotions$/);
});
