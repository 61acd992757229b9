import { hasAnyPermission } from '@steady/domain/access/access';
import type { Permission } from '@steady/domain/access/permissions';
import { ApiError } from '@steady/domain/api/errors';
import { careLinksTable, type CareLinkRow } from './care-links-table';
import { getLinkAccess, resolveAccess } from './resolve-access';
import type { Filter, Queries } from '../store/store';

/** A guardian has every permission. */
export function hasLinkPermission(link: CareLinkRow, permission: Permission): boolean {
  return hasAnyPermission(getLinkAccess(link), [permission]);
}

export async function findActiveLinks(
  queries: Queries,
  filter: Filter<CareLinkRow>,
  permission: Permission | null = null,
): Promise<CareLinkRow[]> {
  const links = await queries.find(
    careLinksTable,
    { ...filter, status: 'active' },
    { orderBy: 'createdAt' },
  );
  return permission ? links.filter((link) => hasLinkPermission(link, permission)) : links;
}

/** Throws `notFound` unless the account is the link's caregiver, its recipient or their guardian. */
export async function requireOwnLink(
  queries: Queries,
  accountId: string,
  linkId: string,
): Promise<CareLinkRow> {
  const [link] = await findActiveLinks(queries, { id: linkId });
  if (link?.caregiverId === accountId) return link;
  if (link && (await resolveAccess(queries, accountId, link.recipientId)).kind === 'full')
    return link;
  throw new ApiError('notFound', 'linkId names no active link of this account');
}
