import { canReadEntity, canWriteEntity } from '@steady/domain/access/access';
import { ENTITY_NAMES } from '@steady/domain/entities/registry';
import { findActiveLinks } from '../access/active-links';
import type { CareLinkRow } from '../access/care-links-table';
import { getLinkAccess, resolveReaderId } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { loadDisplayNames } from '../records/display-names';
import { describeLinkedPeople } from './linked-people';

function isVisibleAuthor(authorLink: CareLinkRow, readerLink: CareLinkRow): boolean {
  return ENTITY_NAMES.some(
    (entity) =>
      canWriteEntity(getLinkAccess(authorLink), entity) &&
      canReadEntity(getLinkAccess(readerLink), entity),
  );
}

export const getLinkedPerson: Handler<'getLinkedPerson'> = async (input, { store, accountId }) => {
  const readerId = await resolveReaderId(store, accountId, input);
  const links = await findActiveLinks(store, { recipientId: input.ownerId });
  const readerLink = links.find(({ caregiverId }) => caregiverId === readerId);
  if (!readerLink) return { person: null, authors: [] };

  // Not `readerId`: with `viewAs`, that would reveal the caregiver's nickname and other people.
  const [person = null] = await describeLinkedPeople(store, [readerLink], accountId);
  const authorIds = links
    .filter((link) => isVisibleAuthor(link, readerLink))
    .map(({ caregiverId }) => caregiverId);
  const getName = await loadDisplayNames(store, authorIds);
  return { person, authors: authorIds.map((id) => ({ id, name: getName(id) })) };
};
