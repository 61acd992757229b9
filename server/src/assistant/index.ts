import { getChatQuota } from './get-chat-quota';
import { sendChatMessage } from './send-chat-message';
import { chatQuotasTable, chatReservationsTable } from './tables';

export const assistant = {
  handlers: { sendChatMessage, getChatQuota },
  jobs: [],
  tables: [chatQuotasTable, chatReservationsTable],
};
