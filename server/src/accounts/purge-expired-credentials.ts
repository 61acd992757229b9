import type { Job } from '../jobs/define-job';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';
import { emailCodesTable, rateLimitsTable, sessionsTable } from './tables';

export const purgeExpiredCredentials: Job = {
  name: 'purge_expired_credentials',
  intervalMinutes: 30,
  async run(_payload, { store, clock }) {
    const now = clock.now();
    await store.remove(emailCodesTable, { expiresAt: { lt: now } });
    await store.remove(rateLimitsTable, { expiresAt: { lt: now } });
    await store.remove(sessionsTable, { lastSeenAt: { lt: now - SESSION_IDLE_TIMEOUT_MS } });
  },
};
