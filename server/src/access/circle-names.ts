import { appendIdSuffix, hasDuplicateName } from '@steady/domain/circle/duplicate-names';
import { loadDisplayNames } from '../records/display-names';
import type { Queries, Table } from '../store/store';
import { findActiveLinks } from './active-links';

/** A caregiver's own name for a recipient. Nobody else may read it. */
interface NicknameRow {
  caregiverId: string;
  recipientId: string;
  nickname: string;
}

export const nicknamesTable: Table<NicknameRow> = {
  name: 'link_nicknames',
  primaryKey: ['caregiverId', 'recipientId'],
  personColumns: ['caregiverId', 'recipientId'],
};

export interface CircleName {
  /** The nickname or else the display name, with an id suffix if `isNameDuplicate`. */
  name: string;
  displayName: string;
  /** Empty if there is none. */
  nickname: string;
  isNameDuplicate: boolean;
}

/**
 * Names people for `viewerId`, so that no two of `otherIds` and the people whom the viewer supports
 * have the same `name`. The result must reach only the viewer.
 */
export async function loadCircleNames(
  queries: Queries,
  viewerId: string,
  otherIds: string[] = [],
): Promise<(personId: string) => CircleName> {
  const [links, nicknameRows] = await Promise.all([
    findActiveLinks(queries, { caregiverId: viewerId }),
    queries.find(nicknamesTable, { caregiverId: viewerId }),
  ]);
  const personIds = [...new Set([...links.map(({ recipientId }) => recipientId), ...otherIds])];
  const getDisplayName = await loadDisplayNames(queries, personIds);
  const nicknames = new Map(nicknameRows.map((row) => [row.recipientId, row.nickname]));
  const toNamedPerson = (id: string) => ({ id, name: nicknames.get(id) ?? getDisplayName(id) });
  const people = personIds.map(toNamedPerson);

  return (personId) => {
    const person = toNamedPerson(personId);
    const isNameDuplicate = hasDuplicateName(person, people);
    return {
      name: isNameDuplicate ? appendIdSuffix(person) : person.name,
      displayName: getDisplayName(personId),
      nickname: nicknames.get(personId) ?? '',
      isNameDuplicate,
    };
  };
}
