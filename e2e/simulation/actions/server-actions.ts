import type { Revocation } from '../model';
import type { Action, World } from '../world';
import { findKnownLink, listControllingDevices } from './link-actions';

export const takeBackup: Action = (world) => {
  world.restoreBackup = world.server.takeBackup();
  return 'server is backed up';
};

/** Whether a device has stored enough about `revocation` to apply it again. */
function isKnownToDevice(world: World, { link, permission }: Revocation): boolean {
  if (link.isGuardian) {
    return listControllingDevices(world, link.recipientId).some(
      (device) =>
        !device.state.mayHaveLostWrites && findKnownLink(device, link)?.status === 'revoked',
    );
  }
  // The backup may hold a grant that the revoking device never saw.
  return !world.model.grants.some(
    (grant) => grant.link === link && grant.permission === permission,
  );
}

export const restoreServer: Action = (world) => {
  const { network, model } = world;
  for (const packet of network.packets) network.dropPacket(packet);
  network.sentCalls.length = 0;
  world.restoreBackup();

  // What only the server held is lost, and the checks no longer require it.
  for (const edit of model.edits) edit.isAcknowledged &&= !edit.isServerOnly;
  for (const alert of model.alerts) alert.precedesRestore = true;
  model.revocations = model.revocations
    .filter((revocation) => isKnownToDevice(world, revocation))
    .map((revocation) => ({ ...revocation, isDelivered: false, precedesRestore: true }));
  return 'server is restored';
};
