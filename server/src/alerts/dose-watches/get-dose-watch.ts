import type { Handler } from '../../api/handler';
import { requireOwnLink } from '../links';
import { doseWatchesTable } from '../tables';

export const getDoseWatch: Handler<'getDoseWatch'> = async ({ linkId }, { store, accountId }) => {
  await requireOwnLink(store, accountId, linkId);
  return { isEnabled: (await store.find(doseWatchesTable, { linkId })).length > 0 };
};
