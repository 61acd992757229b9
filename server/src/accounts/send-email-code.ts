import type { Job } from '../jobs/define-job';
import { loadPreferences } from '../records/find-records';
import { CODE_LIFETIME_MINUTES, issueEmailCode } from './email-codes';
import { accountsTable } from './tables';

const MAIL_TEXT = {
  en: {
    verifyEmail: 'Your code to check your email address',
    resetPassword: 'Your code to set a new password',
    instructions: `Type this code in Steady. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    ending: 'If you did not ask for a code, you do not need to do anything.',
  },
  es: {
    verifyEmail: 'Tu código para confirmar tu correo',
    resetPassword: 'Tu código para crear una contraseña nueva',
    instructions: `Escribe este código en Steady. Sirve una vez, durante ${CODE_LIFETIME_MINUTES} minutos.`,
    ending: 'Si no pediste un código, no tienes que hacer nada.',
  },
};

/** The job makes the code itself, so the queue never holds one. */
export const sendEmailCode: Job<{ accountId: string; purpose: 'verifyEmail' | 'resetPassword' }> = {
  name: 'send_email_code',
  async run({ accountId, purpose }, context) {
    const [account] = await context.store.find(accountsTable, { id: accountId });
    if (!account) return;
    const text = MAIL_TEXT[(await loadPreferences(context.store, accountId)).language];
    const code = await issueEmailCode(context, { personId: accountId, purpose });
    await context.mailer.send({
      to: account.email,
      subject: text[purpose],
      text: [code, text.instructions, text.ending].join('\n\n'),
    });
  },
};
