import type { Access } from '@steady/domain/access/access';
import { ApiError } from '@steady/domain/api/errors';
import type { SubjectInput } from '@steady/domain/api/records';
import type { Queries } from '../store/store';
import { careLinksTable, type CareLinkRow } from './care-links-table';

export function getLinkAccess(link: CareLinkRow | undefined): Access {
  if (link?.status !== 'active') return { kind: 'limited', permissions: [] };
  return link.isGuardian ? { kind: 'full' } : { kind: 'limited', permissions: link.permissions };
}

export async function resolveAccess(
  queries: Queries,
  accountId: string,
  ownerId: string,
): Promise<Access> {
  if (accountId === ownerId) return { kind: 'full' };
  const [link] = await queries.find(careLinksTable, {
    caregiverId: accountId,
    recipientId: ownerId,
    status: 'active',
  });
  return getLinkAccess(link);
}

/** Throws `forbidden` unless the account is the owner or a guardian of the owner. */
export async function requireFullAccess(
  queries: Queries,
  accountId: string,
  ownerId: string,
): Promise<void> {
  const access = await resolveAccess(queries, accountId, ownerId);
  if (access.kind !== 'full')
    throw new ApiError('forbidden', 'ownerId is not this account or a profile that it manages');
}

/** Whose access a read uses. Only the owner or a guardian may name a caregiver in `viewAs`. */
export async function resolveReaderId(
  queries: Queries,
  accountId: string,
  { ownerId, viewAs }: SubjectInput,
): Promise<string> {
  if (viewAs) await requireFullAccess(queries, accountId, ownerId);
  return viewAs ?? accountId;
}

/** The access for a read. "See what they see" and the caregiver's own view both go through here. */
export async function resolveReadAccess(
  queries: Queries,
  accountId: string,
  subject: SubjectInput,
): Promise<Access> {
  const readerId = await resolveReaderId(queries, accountId, subject);
  return resolveAccess(queries, readerId, subject.ownerId);
}
