import { requireOwnLink } from '../../access/active-links';
import type { Handler } from '../../api/handler';
import { doseWatchesTable } from '../tables';

export const getDoseWatch: Handler<'getDoseWatch'> = async ({ linkId }, { store, accountId }) => {
  await requireOwnLink(store, accountId, linkId);
  return { isEnabled: (await store.find(doseWatchesTable, { linkId })).length > 0 };
};
