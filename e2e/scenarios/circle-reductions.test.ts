import {
  queueLinkRevocation,
  queuePermissionRevocation,
} from '@steady/app/features/circle/reduce-access';
import { syncLinks } from '@steady/app/features/circle/sync-links';
import { createFakeDevice } from '@steady/dev/device/fake-device';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { launchTestClient, signInTestClient } from '@steady/dev/testing/test-client';
import { createTestClock } from '@steady/dev/testing/test-clock';
import { linkAccounts } from '@steady/dev/testing/test-links';
import { DAY_MS, MINUTE_MS } from '@steady/domain/time/clock';
import { careLinksTable } from '@steady/server/access/care-links-table';
import { permissionGrantsTable } from '@steady/server/circle/tables';
import { beforeEach, describe, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let sam;
let alex;
let phone;
let link;

beforeEach(async () => {
  sam = await createTestAccount(server);
  alex = await createTestAccount(server, { displayName: 'Alex' });
  await linkAccounts(sam, alex, ['health', 'emotions']);
  const clock = createTestClock(server.clock.now());
  const device = createFakeDevice({ apiUrl: server.url, clock, platform: 'ios' });
  phone = await signInTestClient(server, sam, device);
  [link] = (await syncLinks(phone)).caregiverLinks;
});

/** Null once the link has ended. */
async function getCaregiverPermissions() {
  const { person } = await alex.callApi('getLinkedPerson', { ownerId: sam.id });
  return person?.permissions ?? null;
}

const grantElsewhere = (permission) =>
  sam.callApi('grantPermissions', { linkId: link.id, permissions: [permission] });
const revokeOnOtherDevice = (permission) =>
  sam.callApi('revokePermission', { linkId: link.id, permission, decidedAt: server.clock.now() });

describe('made offline', () => {
  beforeEach(() => phone.device.network.setOffline(true));

  async function reconnectPhone() {
    phone.device.network.setOffline(false);
    expect(await phone.sync.syncNow()).toBe('synced');
  }

  test('a reduction is sent before an earlier edit', async () => {
    await phone.writeEdits([{ entity: 'profile', id: 'self', data: { allergies: 'Nuts' } }]);
    await queuePermissionRevocation(phone, link, 'emotions');
    const { network } = phone.device;
    const { fetch } = network;
    const requestedPaths = [];
    network.fetch = (url, init) => {
      requestedPaths.push(new URL(url).pathname);
      return fetch(url, init);
    };

    await reconnectPhone();

    expect(requestedPaths.slice(0, 2)).toEqual(['/api/circle/revoke', '/api/records/sync']);
  });

  test('an unlink survives a restart', async () => {
    await queueLinkRevocation(phone, link.id);
    phone = await launchTestClient(phone.device);
    await reconnectPhone();
    expect(await getCaregiverPermissions()).toBeNull();
  });

  test('a reduction applies although the clock was set back a year', async () => {
    phone.device.clock.advance(-365 * DAY_MS);
    await queuePermissionRevocation(phone, link, 'emotions');
    await reconnectPhone();
    expect(await getCaregiverPermissions()).toEqual(['health']);
  });

  test('a reduction does not undo a later grant from another device', async () => {
    await queuePermissionRevocation(phone, link, 'emotions');
    server.clock.advance(MINUTE_MS);
    await grantElsewhere('emotions');
    await reconnectPhone();
    expect(await getCaregiverPermissions()).toEqual(['health', 'emotions']);
  });

  test('a reduction does not restore what another device removed', async () => {
    await queuePermissionRevocation(phone, link, 'emotions');
    await revokeOnOtherDevice('health');
    await reconnectPhone();
    expect(await getCaregiverPermissions()).toEqual([]);
  });
});

describe('after a restore from a backup', () => {
  const TABLES = [careLinksTable, permissionGrantsTable];
  let backup;

  beforeEach(async () => {
    backup = await Promise.all(
      TABLES.map((table) => server.store.find(table, { recipientId: sam.id })),
    );
  });

  async function restoreBackup() {
    for (const [index, table] of TABLES.entries()) {
      await server.store.remove(table, { recipientId: sam.id });
      await server.store.put(table, backup[index]);
    }
    expect(await getCaregiverPermissions()).toEqual(['health', 'emotions']);
  }

  test('a device applies its own reduction again', async () => {
    await queuePermissionRevocation(phone, link, 'emotions');
    await phone.sync.syncNow();
    await restoreBackup();

    await syncLinks(await launchTestClient(phone.device));

    expect(await getCaregiverPermissions()).toEqual(['health']);
  });

  test('a known reduction is applied again without undoing a grant made since', async () => {
    await revokeOnOtherDevice('emotions');
    await syncLinks(phone);
    await restoreBackup();
    await grantElsewhere('activity');

    await syncLinks(phone);

    expect(await getCaregiverPermissions()).toEqual(['health', 'activity']);
  });

  test("the caregiver's device ends a link that it has stored as revoked", async () => {
    const caregiverPhone = await signInTestClient(server, alex);
    await sam.callApi('revokeLink', { linkId: link.id });
    await syncLinks(caregiverPhone);
    await restoreBackup();

    await syncLinks(caregiverPhone);

    expect(await getCaregiverPermissions()).toBeNull();
  });

  test('a device never restores a grant that the server lost', async () => {
    await grantElsewhere('location');
    await syncLinks(phone);
    await restoreBackup();

    await syncLinks(phone);

    expect(await getCaregiverPermissions()).toEqual(['health', 'emotions']);
  });
});

test("a stranger's claim that a link was revoked changes nothing", async () => {
  const stranger = await createTestAccount(server);
  await stranger.callApi('syncLinks', { knownLinks: [{ ...link, status: 'revoked' }] });
  expect(await getCaregiverPermissions()).toEqual(['health', 'emotions']);
});

test("what a caregiver's device stores about a link names nobody", async () => {
  const { id, status, permissions, updatedAt } = link;
  expect(await syncLinks(await signInTestClient(server, alex))).toEqual({
    caregiverLinks: [],
    recipientLinks: [{ id, status, permissions, updatedAt }],
  });
});
