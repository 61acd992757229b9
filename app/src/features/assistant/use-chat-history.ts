import type { RecordOf } from '@steady/domain/records/record';
import { useState } from 'react';
import { getReadValue, mapRead, type Read } from '../../data/queries/read';
import { useRecords } from '../../data/queries/use-records';

const PAGE_SIZE = 40;

export type StoredMessage = RecordOf<'chatMessage'>;

interface ChatHistory {
  /** Oldest first. */
  messages: StoredMessage[];
  hasEarlier: boolean;
}

/** The latest messages. `anchorId` is the message that the list should scroll to. */
export function useChatHistory() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  /** What was on screen when the user asked for earlier messages. */
  const [previous, setPrevious] = useState<ChatHistory | null>(null);
  const latest = mapRead(
    useRecords('chatMessage', { order: 'desc', limit: limit + 1 }),
    (records) => ({
      messages: records.slice(0, limit).reverse(),
      hasEarlier: records.length > limit,
    }),
  );
  const read: Read<ChatHistory> =
    latest.status === 'loading' && previous ? { status: 'ready', value: previous } : latest;

  const history = getReadValue(read);
  const messages = history?.messages ?? [];
  const isReadingEarlier = previous && previous.messages.at(-1)?.id === messages.at(-1)?.id;
  const lastQuestion = messages.filter(({ role }) => role === 'user').at(-1);

  return {
    read,
    anchorId: (isReadingEarlier ? previous.messages[0] : lastQuestion)?.id,
    showEarlier: () => {
      setPrevious(history ?? null);
      setLimit(limit + PAGE_SIZE);
    },
  };
}
