import type { Queries } from '../store/store';
import { careLinksTable } from './care-links-table';

export const GUARDIAN_LINK = { isGuardian: true, status: 'active' } as const;

export async function listManagedProfileIds(
  queries: Queries,
  accountId: string,
): Promise<string[]> {
  const links = await queries.find(careLinksTable, { ...GUARDIAN_LINK, caregiverId: accountId });
  return links.map(({ recipientId }) => recipientId);
}
