import { isDeepStrictEqual } from 'node:util';
import { selectRecords } from '@steady/app/data/records/record-rows';
import { listUnsentRecords } from '@steady/app/data/sync/outbox';
import { formatRecordKey, indexRecords } from '@steady/domain/records/record';
import { listManagedProfileIds } from '@steady/server/access/managed-profiles';
import type { SimulatedDevice } from '../device';
import type { World } from '../world';

async function listDivergentKeys({ server }: World, { app }: SimulatedDevice, ownerId: string) {
  const expected = indexRecords(await server.listRecords(ownerId));
  const actual = indexRecords(
    await selectRecords(app.workspace.database.execute, 'WHERE owner_id = ?', [ownerId]),
  );
  return [...new Set([...expected.keys(), ...actual.keys()])].filter(
    (key) => !isDeepStrictEqual(actual.get(key), expected.get(key)),
  );
}

/** Each device holds exactly the server's records, and has nothing left to send. */
export async function checkConvergence(world: World): Promise<string[]> {
  const violations: string[] = [];
  for (const device of world.devices) {
    const { name, accountId } = device;
    const { database, commands } = device.app.workspace;
    const ownerIds = [accountId, ...(await listManagedProfileIds(world.server.store, accountId))];

    for (const ownerId of ownerIds) {
      for (const key of await listDivergentKeys(world, device, ownerId)) {
        violations.push(`Divergence: ${name} and the server differ on ${ownerId}/${key}`);
      }
    }
    for (const record of await listUnsentRecords(database)) {
      if (!ownerIds.includes(record.ownerId)) continue;
      violations.push(`Divergence: ${name} has not sent ${formatRecordKey(record)}`);
    }
    for (const { id } of await commands.listCommands()) {
      violations.push(`Divergence: ${name} has not sent the command ${id}`);
    }
  }
  return violations;
}
