import { randomUUID } from 'node:crypto';
import { PERMISSIONS } from '@steady/domain/access/permissions';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { careLinksTable } from '@steady/server/access/care-links-table';
import { hashNewPassword } from '@steady/server/accounts/passwords';
import { accountsTable } from '@steady/server/accounts/tables';
import type { ServerContext } from '@steady/server/context';
import { loadEntitlement } from '@steady/server/plans/load-entitlement';
import { applyEdits } from '@steady/server/records/apply-edits';
import { createPerson } from '@steady/server/records/people';
import type { Transaction } from '@steady/server/store/store';
import { DAY_MS } from '@steady/domain/time/clock';
import { grantPlan } from '../billing/grant-plan';
import { writeHistory } from './seed-history';

export const DEMO_PASSWORD = 'quiet green train';
export const DEMO_PEOPLE = {
  recipient: { displayName: 'Sam', email: 'sam@example.org' },
  caregiver: { displayName: 'Alex', email: 'alex@example.org' },
};
const DEMO_HISTORY = { dayCount: 30, seed: 1 };

async function findOrCreateAccount(
  transaction: Transaction,
  role: keyof typeof DEMO_PEOPLE,
  now: number,
): Promise<{ id: string; isNew: boolean }> {
  const { displayName, email } = DEMO_PEOPLE[role];
  const [existing] = await transaction.find(accountsTable, { email });
  if (existing) return { id: existing.id, isNew: false };

  const id = randomUUID();
  const passwordHash = await hashNewPassword(DEMO_PASSWORD, email);
  // The developer's own zone, so that the first sign-in is not taken for travel.
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  await transaction.put(accountsTable, [
    { id, email, isEmailVerified: true, passwordHash, passwordSetAt: now, createdAt: now },
  ]);
  await createPerson(transaction, id, now);
  await applyEdits(transaction, { ownerId: id, actorId: id, now }, [
    {
      entity: 'preferences',
      id: SINGLETON_ID,
      data: { displayName, role, language: 'en', setupComplete: true },
    },
    { entity: 'zoneChange', id: randomUUID(), data: { zone, from: now } },
  ]);
  return { id, isNew: true };
}

function createLink(
  transaction: Transaction,
  people: { recipientId: string; caregiverId: string },
  now: number,
): Promise<void> {
  const createdAt = now - DEMO_HISTORY.dayCount * DAY_MS;
  return transaction.put(careLinksTable, [
    {
      ...people,
      id: randomUUID(),
      status: 'active',
      permissions: [...PERMISSIONS],
      isGuardian: false,
      locationGrantedAt: createdAt,
      createdAt,
      updatedAt: createdAt,
    },
  ]);
}

/**
 * Creates whichever demo account is missing and changes nothing else, so what a developer does in
 * the app survives a restart. Returns the lines to print: one sign-in each.
 */
export async function seedDemo(context: ServerContext): Promise<string[]> {
  const { store, clock } = context;
  const now = clock.now();
  const recipientId = await store.transaction(['demo'], async (transaction) => {
    const recipient = await findOrCreateAccount(transaction, 'recipient', now);
    const caregiver = await findOrCreateAccount(transaction, 'caregiver', now);
    if (recipient.isNew) await writeHistory(transaction, recipient.id, { ...DEMO_HISTORY, now });
    if (recipient.isNew || caregiver.isNew) {
      await createLink(transaction, { recipientId: recipient.id, caregiverId: caregiver.id }, now);
    }
    return recipient.id;
  });

  const { tier } = await loadEntitlement(store, recipientId, now);
  if (tier === 'free') await grantPlan(context, recipientId, 'premium');

  return [
    `Demo     ${DEMO_PEOPLE.recipient.email}, password "${DEMO_PASSWORD}" (recipient, Premium)`,
    `Demo     ${DEMO_PEOPLE.caregiver.email}, password "${DEMO_PASSWORD}" (caregiver)`,
  ];
}
