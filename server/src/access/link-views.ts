import type { SubjectInput } from '@steady/domain/api/records';
import type { ViewTopic } from '@steady/domain/circle/view-topics';
import { MINUTE_MS } from '@steady/domain/time/clock';
import type { RequestContext } from '../api/handler';
import type { Table } from '../store/store';

interface LinkViewRow {
  recipientId: string;
  caregiverId: string;
  topic: ViewTopic;
  viewedAt: number;
}

export const linkViewsTable: Table<LinkViewRow> = {
  name: 'link_views',
  primaryKey: ['recipientId', 'caregiverId', 'topic'],
  personColumns: ['recipientId', 'caregiverId'],
};

type ViewContext = Pick<RequestContext, 'store' | 'clock' | 'accountId'>;

/** Records, to the minute, that the account looked at `topic` of each of `recipientIds`. */
export async function recordViews(
  { store, clock, accountId }: ViewContext,
  recipientIds: string[],
  topic: ViewTopic,
): Promise<void> {
  const viewedAt = Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS;
  const view = { caregiverId: accountId, topic, viewedAt };
  const recorded = await store.find(linkViewsTable, { ...view, recipientId: { in: recipientIds } });
  const recordedIds = new Set(recorded.map(({ recipientId }) => recipientId));
  const newViews = recipientIds
    .filter((recipientId) => !recordedIds.has(recipientId))
    .map((recipientId) => ({ recipientId, ...view }));
  if (newViews.length > 0) await store.put(linkViewsTable, newViews);
}

/** Call it once a read is permitted. The owner's own reads are not recorded, `viewAs` or not. */
export async function recordView(
  context: ViewContext,
  { ownerId, viewAs }: SubjectInput,
  topic: ViewTopic,
): Promise<void> {
  if (!viewAs && context.accountId !== ownerId) await recordViews(context, [ownerId], topic);
}
