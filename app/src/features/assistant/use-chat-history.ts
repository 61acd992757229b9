import type { RecordOf } from '@steady/domain/records/record';
import { mapRead } from '../../data/queries/read';
import { usePagedRecords } from '../../data/queries/use-paged-records';

const PAGE_SIZE = 20;

export type StoredMessage = RecordOf<'chatMessage'>;

/** The latest messages, oldest first. */
export function useChatHistory() {
  const { read, loadNextPage } = usePagedRecords('chatMessage', { order: 'desc' }, PAGE_SIZE);
  return {
    read: mapRead(read, ({ records, pageCount, hasMore }) => ({
      messages: [...records].reverse(),
      lastQuestionId: records.find(({ role }) => role === 'user')?.id,
      pageCount,
      hasEarlier: hasMore,
    })),
    showEarlier: loadNextPage,
  };
}
