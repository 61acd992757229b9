import { requireOwnLink } from '../../access/active-links';
import { loadCircleNames } from '../../access/circle-names';
import type { Handler } from '../../api/handler';
import { loadDisplayNames } from '../../records/display-names';
import { notesTable } from '../tables';

const MAX_NOTE_COUNT = 200;

export const listNotes: Handler<'listNotes'> = async ({ linkId }, { store, accountId }) => {
  const { recipientId, caregiverId } = await requireOwnLink(store, accountId, linkId);
  const otherId = accountId === caregiverId ? recipientId : caregiverId;
  const rows = await store.find(
    notesTable,
    { linkId },
    { orderBy: 'at', order: 'desc', limit: MAX_NOTE_COUNT },
  );
  const getCircleName = await loadCircleNames(store, accountId, [otherId]);
  const getName = await loadDisplayNames(store, [...new Set(rows.map(({ authorId }) => authorId))]);
  return {
    otherName: getCircleName(otherId).name,
    notes: rows.map(({ id, authorId, text, at }) => ({
      id,
      authorId,
      authorName: getName(authorId),
      text,
      at,
    })),
  };
};
