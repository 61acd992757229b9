import type { Handler } from '../api/handler';
import { requireGuardian } from './guardian-links';
import { findPendingHandover } from './handovers';

export const getHandover: Handler<'getHandover'> = async (
  { ownerId },
  { store, clock, accountId },
) => {
  await requireGuardian(store, accountId, ownerId);
  const row = await findPendingHandover(store, { ownerId }, clock.now());
  return { handover: row ? { email: row.email, expiresAt: row.expiresAt } : null };
};
