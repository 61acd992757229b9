import { enqueueJob, type Job } from '../jobs/define-job';
import { loadPreferences } from '../records/find-records';
import type { Transaction } from '../store/store';
import { accountsTable, emailCodesTable, sessionsTable, type AccountRow } from './tables';

const MAIL_TEXT = {
  en: {
    subject: 'Your Steady password was changed',
    paragraphs: [
      'The password of your Steady account was changed. Your other devices need to sign in again.',
      'If you changed it, you do not need to do anything.',
      'If you did not change it, open Steady and ask for a new password on the sign-in screen. Then check who is in your circle.',
    ],
  },
  es: {
    subject: 'Se cambió tu contraseña de Steady',
    paragraphs: [
      'Se cambió la contraseña de tu cuenta de Steady. Tendrás que volver a iniciar sesión en tus otros dispositivos.',
      'Si la cambiaste tú, no tienes que hacer nada.',
      'Si no la cambiaste tú, abre Steady y pide una contraseña nueva en la pantalla de inicio de sesión. Después, revisa quién está en tu círculo.',
    ],
  },
};

export const sendPasswordNotice: Job<{ accountId: string }> = {
  name: 'send_password_notice',
  async run({ accountId }, { store, mailer }) {
    const [account] = await store.find(accountsTable, { id: accountId, isEmailVerified: true });
    if (!account) return;
    const { subject, paragraphs } = MAIL_TEXT[(await loadPreferences(store, accountId)).language];
    await mailer.send({ to: account.email, subject, text: paragraphs.join('\n\n') });
  },
};

/** Ends every session of the account that is not in `keptSessionIds`. */
export async function endOtherSessions(
  transaction: Transaction,
  accountId: string,
  keptSessionIds: string[],
): Promise<void> {
  const sessions = await transaction.find(sessionsTable, { accountId });
  const endedIds = sessions.map(({ id }) => id).filter((id) => !keptSessionIds.includes(id));
  if (endedIds.length === 0) return;
  await transaction.remove(sessionsTable, { id: { in: endedIds } });
  await transaction.notify([accountId], { topic: 'account' });
}

/** Also voids any reset code and emails the owner. The caller holds the person's lock. */
export async function replacePassword(
  transaction: Transaction,
  { id, passwordSetAt }: AccountRow,
  passwordHash: string,
  now: number,
): Promise<void> {
  await transaction.update(
    accountsTable,
    { id },
    { passwordHash, passwordSetAt: Math.max(now, passwordSetAt + 1) },
  );
  await transaction.remove(emailCodesTable, { personId: id, purpose: 'resetPassword' });
  await enqueueJob(transaction, sendPasswordNotice, { accountId: id });
}
