import { linkViewsTable } from '../access/link-views';
import type { Handler } from '../api/handler';
import { requireLink } from './require-link';

export const listLinkViews: Handler<'listLinkViews'> = async ({ linkId }, { store, accountId }) => {
  const { recipientId, caregiverId } = await requireLink(store, accountId, linkId, 'recipient');
  const rows = await store.find(linkViewsTable, { recipientId, caregiverId }, { orderBy: 'topic' });
  return { views: rows.map(({ topic, viewedAt }) => ({ topic, viewedAt })) };
};
