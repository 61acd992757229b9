import type { Permission } from '@steady/domain/access/permissions';
import type { EntityName } from '@steady/domain/entities/registry';
import { SECOND_MS } from '@steady/domain/time/clock';
import type { CareLinkRow } from '@steady/server/access/care-links-table';
import type { SimulatedDevice } from './device';

// The model is what the users did, in true time. The checks compare the product with it, and never
// use the product's stamps.

/** Covers the error of a calibrated clock, and the server's tolerance for future stamps. */
export const CLOCK_TOLERANCE_MS = 20 * SECOND_MS;

export type Link = Pick<CareLinkRow, 'id' | 'recipientId' | 'caregiverId' | 'isGuardian'>;

export interface Edit {
  /** Its index in `Model.edits`. The written data carries it as `editIndex`. */
  index: number;
  device: SimulatedDevice;
  ownerId: string;
  entity: EntityName;
  id: string;
  isDeletion: boolean;
  isOwnerOnly: boolean;
  /** The edit that the device showed when this one was made. */
  replacedEdit: Edit | undefined;
  madeAt: number;
  /** The latest instant at which it can take effect. Only a caregiver's is after `madeAt`. */
  settledAt: number;
  hadCalibratedClock: boolean;
  isAcknowledged: boolean;
  /** A caregiver's edit is stored on no device of theirs. */
  isServerOnly: boolean;
}

interface Grant {
  link: Link;
  permission: Permission;
  /** The latest instant at which it can take effect. */
  settledAt: number;
}

export interface Revocation {
  link: Link;
  /** Null ends the link. */
  permission: Permission | null;
  device: SimulatedDevice;
  decidedAt: number;
  /** The largest possible error of the device's corrected clock. */
  clockToleranceMs: number;
  isDelivered: boolean;
  precedesRestore?: boolean;
}

export interface Alert {
  id: string;
  ownerId: string;
  device: SimulatedDevice;
  pressedAt: number;
  isAcknowledged: boolean;
  isCanceled: boolean;
  isMemoryOnly: boolean;
  /** A restored server may have lost it, or may receive it again as a new alert. */
  precedesRestore: boolean;
}

export type Model = ReturnType<typeof createModel>;

export function createModel(links: Link[]) {
  return {
    links,
    edits: [] as Edit[],
    grants: [] as Grant[],
    revocations: [] as Revocation[],
    alerts: [] as Alert[],
    /** The links on which a reduction was attempted, whether or not it succeeded. */
    reducedLinks: [] as Pick<Revocation, 'link' | 'permission'>[],
  };
}

export function findLink({ links }: Model, ownerId: string, accountId: string): Link | undefined {
  return links.find((link) => link.recipientId === ownerId && link.caregiverId === accountId);
}

export function wasReductionAttempted(model: Model, link: Link, permission: Permission): boolean {
  return model.reducedLinks.some(
    (reduced) => reduced.link === link && (reduced.permission ?? permission) === permission,
  );
}

export function getEditIndex(data: object | null | undefined): number {
  return (data as { editIndex?: number } | null | undefined)?.editIndex ?? -1;
}
