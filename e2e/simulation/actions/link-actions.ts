import { grantPermissions } from '@steady/app/features/circle/grant-access';
import {
  queueLinkRevocation,
  queuePermissionRevocation,
} from '@steady/app/features/circle/reduce-access';
import { knownLinksValue } from '@steady/app/features/circle/sync-links';
import { TEST_PASSWORD } from '@steady/dev/testing/test-password';
import type { Permission } from '@steady/domain/access/permissions';
import type { LinkState } from '@steady/domain/api/circle';
import { isClockCalibrated, type SimulatedDevice } from '../device';
import { CLOCK_TOLERANCE_MS, type Link } from '../model';
import type { Action, World } from '../world';

/** The owner's devices or, for a profile, those of its first guardian, who is never removed. */
export function listControllingDevices({ model, devices }: World, ownerId: string) {
  const guardianLink = model.links.find((link) => link.recipientId === ownerId && link.isGuardian);
  return devices.filter(({ accountId }) => accountId === (guardianLink?.caregiverId ?? ownerId));
}

export function findKnownLink({ app }: SimulatedDevice, link: Link): LinkState | undefined {
  const known = app.workspace.localValues.get(knownLinksValue);
  return known?.caregiverLinks.find(({ id }) => id === link.id);
}

/** A caregiver's link, with a device that can change it and that shows it as active. */
function drawActiveLink(world: World) {
  const links = world.model.links.filter(({ isGuardian }) => !isGuardian);
  const lastLink = world.model.reducedLinks.findLast(({ link }) => !link.isGuardian)?.link;
  // Mostly the same link again, so that grants and revocations collide.
  const link = lastLink && world.random.drawBoolean(0.8) ? lastLink : world.random.drawItem(links);
  const device = world.random.drawItem(listControllingDevices(world, link.recipientId));
  const known = findKnownLink(device, link);
  return known?.status === 'active' ? { link, device, known } : null;
}

function getClockTolerance(device: SimulatedDevice): number {
  if (device.state.clockChangedAt === -Infinity) return 0;
  return isClockCalibrated(device) ? CLOCK_TOLERANCE_MS : Infinity;
}

async function trackRevocation(
  { model, clock }: World,
  { link, device }: { link: Link; device: SimulatedDevice },
  permission: Permission | null,
  revoking: Promise<unknown>,
): Promise<void> {
  const decision = { decidedAt: clock.now(), clockToleranceMs: getClockTolerance(device) };
  model.reducedLinks.push({ link, permission });
  if (!(await device.app.runTask(revoking))) return;
  // A guardian's removal is not queued, so its success means that the server has it.
  model.revocations.push({ link, permission, device, ...decision, isDelivered: link.isGuardian });
}

/** Flips one switch of a link, as one device shows it. */
export const togglePermission: Action = (world) => {
  const { random, model, clock } = world;
  const target = drawActiveLink(world);
  if (!target) return null;
  const { link, device, known } = target;
  const { workspace, runTask, triggers } = device.app;
  const permission: Permission = random.drawBoolean(0.8) ? 'health' : 'crisisAlerts';

  if (known.permissions.includes(permission)) {
    const revoking = queuePermissionRevocation(workspace, known, permission);
    void trackRevocation(world, target, permission, revoking);
    return `${device.name} revokes ${permission} of ${link.id}`;
  }
  const grant = { link, permission, settledAt: Infinity };
  model.grants.push(grant);
  // Recording doses implies reading health.
  const granted = permission === 'health' ? 'recordDoses' : permission;
  void runTask(grantPermissions(workspace, known, [granted])).then((isAcknowledged) => {
    if (isAcknowledged) grant.settledAt = clock.now();
    triggers.links();
  });
  return `${device.name} grants ${permission} to ${link.id}`;
};

export const endLink: Action = (world) => {
  const target = drawActiveLink(world);
  if (!target) return null;
  const { link, device } = target;
  void trackRevocation(world, target, null, queueLinkRevocation(device.app.workspace, link.id));
  return `${device.name} ends ${link.id}`;
};

export const removeGuardian: Action = (world) => {
  const link = world.model.links.findLast(({ isGuardian }) => isGuardian);
  if (!link) return null;
  const device = world.random.drawItem(listControllingDevices(world, link.recipientId));
  const { workspace, triggers } = device.app;
  const removing = workspace.callApi('removeGuardian', {
    linkId: link.id,
    password: TEST_PASSWORD,
  });
  void trackRevocation(world, { link, device }, null, removing).then(triggers.links);
  return `${device.name} ends ${link.id}`;
};
