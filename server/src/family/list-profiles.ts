import { careLinksTable } from '../access/care-links-table';
import type { Handler } from '../api/handler';
import { isDeletedProfile } from './deleted-profiles';

export const listProfiles: Handler<'listProfiles'> = async (
  { knownIds },
  { store, accountId, tokenSecret },
) => {
  const links = await store.find(
    careLinksTable,
    { caregiverId: accountId },
    { orderBy: 'createdAt' },
  );
  const managedIds = links
    .filter(({ isGuardian, status }) => isGuardian && status === 'active')
    .map(({ recipientId }) => recipientId);

  const endedIds: string[] = [];
  for (const id of knownIds.filter((knownId) => !managedIds.includes(knownId))) {
    const hasLink = links.some(({ recipientId }) => recipientId === id);
    if (hasLink || (await isDeletedProfile(store, tokenSecret, id))) endedIds.push(id);
  }
  return { managedIds, endedIds };
};
