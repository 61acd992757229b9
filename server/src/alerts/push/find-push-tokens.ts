import { sessionsTable } from '../../accounts/tables';
import type { Filter, Queries } from '../../store/store';
import { pushTokensTable, type PushTokenRow } from '../tables';

/** A token counts only while its session exists, so a signed-out device receives nothing. */
export async function findPushTokens(
  queries: Queries,
  filter: Filter<PushTokenRow>,
): Promise<PushTokenRow[]> {
  const tokens = await queries.find(pushTokensTable, filter);
  if (tokens.length === 0) return [];
  const sessions = await queries.find(sessionsTable, {
    id: { in: tokens.map(({ sessionId }) => sessionId) },
  });
  return tokens.filter(({ sessionId }) => sessions.some(({ id }) => id === sessionId));
}
