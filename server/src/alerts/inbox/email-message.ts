import { DAY_MS } from '@steady/domain/time/clock';
import { accountsTable } from '../../accounts/tables';
import type { ServerContext } from '../../context';
import type { Job } from '../../jobs/define-job';
import { messagesTable, type MessageRow } from '../tables';
import { MESSAGE_RULES } from './message-kinds';
import { EMAIL_FOOTERS } from './message-texts';
import { prepareMessages } from './prepare-messages';

/** Takes the receiver's one daily email for `message`. A retry finds that it already holds it. */
function reserveDailyEmail(
  { store, clock }: ServerContext,
  { id, receiverId }: MessageRow,
): Promise<boolean> {
  return store.transaction([`daily-email:${receiverId}`], async (transaction) => {
    const now = clock.now();
    const emailed = await transaction.find(messagesTable, {
      receiverId,
      emailedAt: { gt: now - DAY_MS },
    });
    if (emailed.some((other) => other.id !== id && MESSAGE_RULES[other.kind].email === 'ifUnseen'))
      return false;
    await transaction.update(messagesTable, { id }, { emailedAt: now });
    return true;
  });
}

export const emailMessage: Job<{ messageId: string }> = {
  name: 'email_message',
  async run({ messageId }, context) {
    const { store, mailer } = context;
    const [message] = await store.find(messagesTable, { id: messageId });
    if (!message) return;
    const [account] = await store.find(accountsTable, {
      id: message.receiverId,
      isEmailVerified: true,
    });
    const [prepared] = await prepareMessages(context, message.receiverId, [message]);
    if (!account || !prepared?.preferences.emailOn) return;

    const { preferences, worded } = prepared;
    const rules = MESSAGE_RULES[message.kind];
    if (rules.preference === 'alertsOn' && !preferences.alertsOn) return;
    if (rules.email === 'ifUnseen') {
      if (message.acknowledgedAt !== null || !(await reserveDailyEmail(context, message))) return;
    }
    await mailer.send({
      to: account.email,
      subject: worded.title,
      text: `${worded.title}.\n${worded.body}\n\n${EMAIL_FOOTERS[preferences.language]}`,
    });
  },
};
