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

/**
 * Records, to the minute, that the account looked at `topic`. Call it once a read is permitted.
 * The owner's own reads are not recorded, with or without `viewAs`.
 */
export async function recordView(
  { store, clock, accountId }: Pick<RequestContext, 'store' | 'clock' | 'accountId'>,
  { ownerId, viewAs }: SubjectInput,
  topic: ViewTopic,
): Promise<void> {
  if (viewAs || accountId === ownerId) return;
  const viewedAt = Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS;
  const view = { recipientId: ownerId, caregiverId: accountId, topic, viewedAt };
  const [recorded] = await store.find(linkViewsTable, view);
  if (!recorded) await store.put(linkViewsTable, [view]);
}
