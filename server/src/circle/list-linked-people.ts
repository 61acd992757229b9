import { careLinksTable } from '../access/care-links-table';
import type { Handler } from '../api/handler';
import { describeLinkedPeople } from './linked-people';

export const listLinkedPeople: Handler<'listLinkedPeople'> = async (
  _input,
  { store, accountId },
) => {
  const links = await store.find(
    careLinksTable,
    { caregiverId: accountId },
    { orderBy: 'createdAt' },
  );
  const activeLinks = links.filter(({ status }) => status === 'active');
  return {
    people: await describeLinkedPeople(store, activeLinks, accountId),
    // A requester receives no data about the recipient until accepted, not even a name.
    requests: links
      .filter(({ status }) => status === 'pending')
      .map(({ id, createdAt }) => ({ linkId: id, createdAt })),
  };
};
