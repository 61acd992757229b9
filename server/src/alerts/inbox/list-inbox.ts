import { INBOX_PAGE_SIZE } from '@steady/domain/api/alerts';
import type { Handler } from '../../api/handler';
import { messagesTable } from '../tables';
import { MESSAGE_RULES } from './message-kinds';
import { prepareMessages } from './prepare-messages';

export const listInbox: Handler<'listInbox'> = async (_input, context) => {
  const rows = await context.store.find(
    messagesTable,
    { receiverId: context.accountId, acknowledgedAt: null },
    { orderBy: 'createdAt', order: 'desc', limit: INBOX_PAGE_SIZE },
  );
  const prepared = await prepareMessages(context, context.accountId, rows);
  const messages = prepared.map(({ row, worded, preferences }) => {
    const { preference, isUrgent } = MESSAGE_RULES[row.kind];
    // An accepted push may still be lost. For an urgent message a duplicate is the smaller risk.
    const shouldNotify = preferences[preference] && (isUrgent || row.pushedAt === null);
    return { ...worded, shouldNotify };
  });
  return { messages };
};
