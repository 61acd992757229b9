import { INBOX_PAGE_SIZE } from '@steady/domain/api/alerts';
import type { Handler } from '../../api/handler';
import { messagesTable } from '../tables';
import { MESSAGE_RULES } from './message-kinds';
import { prepareMessage } from './prepare-message';

export const listInbox: Handler<'listInbox'> = async (_input, context) => {
  const rows = await context.store.find(
    messagesTable,
    { receiverId: context.accountId, acknowledgedAt: null },
    { orderBy: 'createdAt', order: 'desc', limit: INBOX_PAGE_SIZE },
  );
  const messages = [];
  for (const row of rows) {
    const prepared = await prepareMessage(context, row);
    if (!prepared) continue;
    const { preference, isUrgent } = MESSAGE_RULES[row.kind];
    // An accepted push may still be lost. For an urgent message a duplicate is the smaller risk.
    const shouldNotify = prepared.preferences[preference] && (isUrgent || row.pushedAt === null);
    messages.push({ ...prepared.worded, shouldNotify });
  }
  return { messages };
};
