import type { CaregiverLink, LinkState } from '@steady/domain/api/circle';
import { expandPermissions } from '@steady/domain/circle/permission-sets';
import { careLinksTable, type CareLinkRow } from '../access/care-links-table';
import { listManagedProfileIds } from '../access/managed-profiles';
import { computeKeyedHash } from '../accounts/keyed-hash';
import { accountsTable } from '../accounts/tables';
import type { Handler, RequestContext } from '../api/handler';
import { reapplyGuardianRemoval } from '../family/guardian-links';
import { loadDisplayNames } from '../records/display-names';
import type { Queries } from '../store/store';
import { endLink, reduceLinkAccess } from './link-changes';
import { changeLink } from './require-link';

function computeRevocationProof(tokenSecret: string, linkId: string): string {
  return computeKeyedHash(tokenSecret, 'revokedLink', linkId);
}

function toLinkState(
  { id, status, permissions, updatedAt }: CareLinkRow,
  tokenSecret: string,
): LinkState {
  const state = { id, status, permissions: expandPermissions(permissions), updatedAt };
  return status === 'revoked'
    ? { ...state, revocationProof: computeRevocationProof(tokenSecret, id) }
    : state;
}

async function findAccountLinks(queries: Queries, accountId: string) {
  const ownerIds = [accountId, ...(await listManagedProfileIds(queries, accountId))];
  const options = { orderBy: 'createdAt' } as const;
  return {
    asRecipient: await queries.find(careLinksTable, { recipientId: { in: ownerIds } }, options),
    asCaregiver: await queries.find(careLinksTable, { caregiverId: accountId }, options),
  };
}

/**
 * Revokes whatever `link` allows that had ended by `known.updatedAt`, as after a restore from
 * a backup. It never adds access. Returns whether the link may have changed.
 */
async function reapplyRevocations(
  context: RequestContext,
  link: CareLinkRow,
  known: LinkState,
): Promise<boolean> {
  if (link.status === 'revoked') return false;
  if (link.isGuardian) {
    const isProven = known.revocationProof === computeRevocationProof(context.tokenSecret, link.id);
    return isProven && reapplyGuardianRemoval(context, link.id);
  }
  if (known.status === 'revoked') {
    await changeLink(context, link.id, 'either', endLink);
    return true;
  }
  const unknownPermissions = expandPermissions(link.permissions).filter(
    (permission) => !known.permissions.includes(permission),
  );
  if (unknownPermissions.length === 0) return false;
  await changeLink(context, link.id, 'either', (locked) =>
    reduceLinkAccess(locked, unknownPermissions, known.updatedAt),
  );
  return true;
}

async function describeCaregivers(queries: Queries, links: CareLinkRow[], tokenSecret: string) {
  const caregiverIds = links.map(({ caregiverId }) => caregiverId);
  const getName = await loadDisplayNames(queries, caregiverIds);
  const accounts = await queries.find(accountsTable, { id: { in: caregiverIds } });
  return links.map((link): CaregiverLink => {
    const { recipientId, caregiverId, status, isGuardian } = link;
    const account = status === 'revoked' ? null : accounts.find(({ id }) => id === caregiverId);
    return {
      ...toLinkState(link, tokenSecret),
      recipientId,
      caregiverId,
      isGuardian,
      name: getName(caregiverId),
      email: account?.email ?? '',
      isEmailVerified: account?.isEmailVerified ?? false,
    };
  });
}

export const syncLinks: Handler<'syncLinks'> = async ({ knownLinks }, context) => {
  const { store, accountId, tokenSecret } = context;
  const knownById = new Map(knownLinks.map((known) => [known.id, known]));
  const stored = await findAccountLinks(store, accountId);
  let isStale = false;
  for (const link of [...stored.asRecipient, ...stored.asCaregiver]) {
    const known = knownById.get(link.id);
    if (known && (await reapplyRevocations(context, link, known))) isStale = true;
  }

  const current = isStale ? await findAccountLinks(store, accountId) : stored;
  return {
    caregiverLinks: await describeCaregivers(store, current.asRecipient, tokenSecret),
    recipientLinks: current.asCaregiver.map((link) => toLinkState(link, tokenSecret)),
  };
};
