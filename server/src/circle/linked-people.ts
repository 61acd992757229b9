import { PERMISSIONS, type Permission } from '@steady/domain/access/permissions';
import type { LinkedPerson } from '@steady/domain/api/circle';
import { expandPermissions } from '@steady/domain/circle/permission-sets';
import type { CareLinkRow } from '../access/care-links-table';
import { loadCircleNames } from '../access/circle-names';
import { peopleTable } from '../records/tables';
import type { Queries } from '../store/store';

/** `lastSyncAt` shows when someone used their phone, so only a reader of dated data gets it. */
const DATED_PERMISSIONS: Permission[] = [
  'routinesView',
  'health',
  'emotions',
  'activity',
  'location',
];

/** The recipient of each active link, as its caregiver may see them, named for `viewerId`. */
export async function describeLinkedPeople(
  queries: Queries,
  activeLinks: CareLinkRow[],
  viewerId: string,
): Promise<LinkedPerson[]> {
  const personIds = activeLinks.map(({ recipientId }) => recipientId);
  const getCircleName = await loadCircleNames(queries, viewerId, personIds);
  const people = await queries.find(peopleTable, { id: { in: personIds } });
  const lastSyncById = new Map(people.map(({ id, lastSyncAt }) => [id, lastSyncAt]));

  return activeLinks.map((link) => {
    const { id: linkId, recipientId: id, isGuardian } = link;
    const permissions = expandPermissions(isGuardian ? PERMISSIONS : link.permissions);
    const readsDatedData = permissions.some((permission) => DATED_PERMISSIONS.includes(permission));
    const lastSyncAt = readsDatedData ? (lastSyncById.get(id) ?? null) : null;
    return { id, linkId, ...getCircleName(id), permissions, isGuardian, lastSyncAt };
  });
}
