import { buildLocationEventEdit, buildPointEdit } from '@steady/dev/testing/insight-records';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { reloadApp } from '../support/app-activity';
import { expect, test } from '../support/fixtures';

const LOCATION_ALLOWED = {
  permissions: ['notifications', 'geolocation'],
  geolocation: { latitude: 40.4153, longitude: -3.6845, accuracy: 25 },
};

async function enableRecording(page) {
  await page.getByRole('switch', { name: 'Record my location' }).click();
  await page.getByRole('button', { name: 'Turn on location history' }).click();
}

/** The recipient recorded one point on Monday and then turned recording off. It is Thursday. */
async function createLinkedPair(server) {
  const recipient = await createTestAccount(server);
  const caregiver = await createTestAccount(server, { role: 'caregiver' });
  await insertCareLink(server, recipient, caregiver, ['location'], { locationGrantedAt: 0 });
  await recipient.writeEdits([
    buildLocationEventEdit('enabled', '2027-06-07T08:00Z'),
    buildPointEdit('2027-06-07T10:00Z'),
    buildLocationEventEdit('disabled', '2027-06-07T11:00Z'),
  ]);
  return { recipient, caregiver, path: `/people/${recipient.id}/location` };
}

test('check 6: an hour with location off adds no point', async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account, path: '/location', ...LOCATION_ALLOWED });
  const indicator = page.getByText('Location history is on');
  const points = page.getByRole('button', { name: 'within 25 m' });
  await enableRecording(page);
  await expect(points).toHaveCount(1);
  await advanceTimeTo('2027-06-10T05:20:00Z');
  await expect(points).toHaveCount(2);
  await expect(indicator).toBeVisible();

  await page.getByRole('switch', { name: 'Record my location' }).click();
  await expect(indicator).toBeHidden();
  await advanceTimeTo('2027-06-10T06:25:00Z');
  await reloadApp(page);

  await expect(points).toHaveText([/1 hour ago/, /1 hour ago/]);
});

test('with the permission refused, recording stays off and says why', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await createTestAccount(server), path: '/location' });

  await enableRecording(page);

  await expect(page.getByText('Allow Steady to use your location')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Record my location' })).not.toBeChecked();
});

test("a caregiver sees Monday's point as Monday's, until the owner deletes it", async ({
  server,
  openApp,
}) => {
  const { recipient, caregiver, path } = await createLinkedPair(server);
  const caregiverPage = await openApp({ account: caregiver, path });
  await caregiverPage.getByRole('img', { name: 'Map of 1 point' }).click();
  const sheet = caregiverPage.getByRole('dialog', { name: 'Monday 7 June, 12:00' });
  await expect(sheet).toContainText('2 days ago · within 20 m');

  const page = await openApp({ account: recipient, path: '/location' });
  await page.getByRole('button', { name: 'Delete history' }).click();
  await page.getByRole('button', { name: 'Delete every point' }).click();

  await expect(sheet).toBeHidden();
  await expect(caregiverPage.getByText('No points to show')).toBeVisible();
});

test.describe("with the operator's tiles", () => {
  test.beforeEach(({ server }) => {
    server.context.mapTileUrl = `${server.url}/icon-192.png?tile={z}/{x}/{y}`;
    server.context.mapAttribution = '© Example Maps';
  });

  test.afterEach(({ server }) => {
    server.context.mapTileUrl = null;
    server.context.mapAttribution = null;
  });

  test('the map shows them with their attribution', async ({ server, openApp }) => {
    const { caregiver, path } = await createLinkedPair(server);

    const page = await openApp({ account: caregiver, path });

    const tile = page.locator('img[src$="/icon-192.png?tile=16/32097/24711"]');
    await expect(tile).toHaveJSProperty('naturalWidth', 192);
    await expect(page.getByText('© Example Maps')).toBeVisible();
  });
});
