import { sessionGrantSchema } from '@steady/domain/api/accounts';
import * as z from 'zod';
import type { Secrets } from '../../device/secrets/types';

const SECRET_NAME = 'session';
export const GUEST_DATABASE_NAME = 'guest';

const sessionSchema = sessionGrantSchema.pick({ token: true, account: true });
export type Session = z.infer<typeof sessionSchema>;

const storedSessionSchema = z.object({
  session: sessionSchema.nullable(),
  /**
   * The account that owns each database file; null for an erased one. Files are reused because a
   * browser's SQLite pool holds only a few.
   */
  databaseOwners: z.array(z.string().nullable()),
});
type StoredSession = z.infer<typeof storedSessionSchema>;

export async function loadStoredSession(secrets: Secrets): Promise<StoredSession> {
  const text = await secrets.get(SECRET_NAME);
  return text ? storedSessionSchema.parse(JSON.parse(text)) : { session: null, databaseOwners: [] };
}

export function getDatabaseName({ session, databaseOwners }: StoredSession): string {
  return session ? `account-${databaseOwners.indexOf(session.account.id)}` : GUEST_DATABASE_NAME;
}

/** Another account's database stays, so its unsent edits outlive an expired session. */
export async function storeSession(secrets: Secrets, session: Session): Promise<void> {
  const { databaseOwners } = await loadStoredSession(secrets);
  if (!databaseOwners.includes(session.account.id)) {
    const freeIndex = databaseOwners.indexOf(null);
    databaseOwners[freeIndex === -1 ? databaseOwners.length : freeIndex] = session.account.id;
  }
  await secrets.set(SECRET_NAME, JSON.stringify({ session, databaseOwners }));
}

/** `erasedAccountId` names the account whose database is now empty and free for another. */
export async function clearSession(
  secrets: Secrets,
  erasedAccountId: string | null,
): Promise<void> {
  const stored = await loadStoredSession(secrets);
  const databaseOwners = stored.databaseOwners.map((id) => (id === erasedAccountId ? null : id));
  await secrets.set(SECRET_NAME, JSON.stringify({ session: null, databaseOwners }));
}
