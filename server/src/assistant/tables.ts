import type { ChatQuota } from '@steady/domain/assistant/quota';
import type { Table } from '../store/store';

export const chatQuotasTable: Table<ChatQuota & { ownerId: string }> = {
  name: 'chat_quotas',
  primaryKey: ['ownerId'],
  personColumns: ['ownerId'],
};

export interface MessageKey {
  ownerId: string;
  messageId: string;
}

/** Messages that await an answer. A row expires, so a server that crashes consumes no message. */
export const chatReservationsTable: Table<MessageKey & { expiresAt: number }> = {
  name: 'chat_reservations',
  primaryKey: ['ownerId', 'messageId'],
  personColumns: ['ownerId'],
};
