import type { Permission } from '@steady/domain/access/permissions';
import { findLink, type Edit, type Link, type Model, type Revocation } from '../model';
import type { ApiCall } from '../network';

export function markDeliveredRevocations(model: Model, call: ApiCall): void {
  if (call.endpoint !== 'revokePermission' && call.endpoint !== 'revokeLink') return;
  const { linkId, permission = null } = call.input;
  for (const revocation of model.revocations) {
    revocation.isDelivered ||=
      revocation.device.name === call.deviceName &&
      revocation.link.id === linkId &&
      revocation.permission === permission &&
      revocation.decidedAt <= call.sentAt;
  }
}

/** The revocations of `permission` that certainly came after every grant of it. */
export function listFinalRevocations(
  model: Model,
  link: Link,
  permission: Permission,
): Revocation[] {
  const grants = model.grants.filter(
    (grant) => grant.link === link && grant.permission === permission,
  );
  const followsAllGrants = ({ decidedAt, clockToleranceMs }: Revocation) =>
    grants.every(({ settledAt }) => settledAt + clockToleranceMs < decidedAt);
  return model.revocations
    .filter((revocation) => revocation.link === link)
    .filter(
      (revocation) =>
        revocation.permission === null ||
        (revocation.permission === permission && followsAllGrants(revocation)),
    );
}

/** A device sends a revocation before its later edits, so they are hidden even if it is still queued. */
function isEditHidden(
  { isDelivered, precedesRestore, device, decidedAt }: Revocation,
  edit: Edit,
): boolean {
  return isDelivered || (!precedesRestore && device === edit.device && decidedAt < edit.madeAt);
}

function canSeeEdit(model: Model, accountId: string, edit: Edit): boolean {
  if (edit.ownerId === accountId) return true;
  const link = findLink(model, edit.ownerId, accountId);
  if (!link || (edit.isOwnerOnly && !link.isGuardian)) return false;
  return !listFinalRevocations(model, link, 'health').some((revocation) =>
    isEditHidden(revocation, edit),
  );
}

function canSeeAlerts(model: Model, accountId: string, ownerId: string): boolean {
  if (ownerId === accountId) return true;
  const link = findLink(model, ownerId, accountId);
  if (!link) return false;
  return !listFinalRevocations(model, link, 'crisisAlerts').some(({ isDelivered }) => isDelivered);
}

/** A pull holds each record's data as JSON text, in which the quotes are escaped. */
export function findEditIndexes(body: string): number[] {
  return [...body.matchAll(/"editIndex\\?":(\d+)/g)].map(([, index]) => Number(index));
}

/** Searches the text of a response, so it covers every endpoint and every field. */
export function findLeaksInResponse(model: Model, accountId: string, body: string): string[] {
  const editIndexes = findEditIndexes(body);
  const alertIds: string[] = body.match(/alert-\d+/g) ?? [];
  return [
    ...model.edits
      .filter((edit) => editIndexes.includes(edit.index) && !canSeeEdit(model, accountId, edit))
      .map(({ index }) => `Leak: ${accountId} was sent edit ${index}`),
    ...model.alerts
      .filter(
        ({ id, ownerId }) => alertIds.includes(id) && !canSeeAlerts(model, accountId, ownerId),
      )
      .map(({ id }) => `Leak: ${accountId} was sent ${id}`),
  ];
}
