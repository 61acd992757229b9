import type { QuotaStatus } from '@steady/domain/api/assistant';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery, WITHOUT_POLLING } from '../../data/queries/use-remote-query';
import { useSubject } from '../../data/subject/subject';

/** Null on a paid plan, and while the server's count is unknown. */
export function useChatQuota(): QuotaStatus | null {
  const { ownerId } = useSubject();
  return getReadValue(useRemoteQuery('getChatQuota', { ownerId }, WITHOUT_POLLING))?.quota ?? null;
}
