import { DAY_MS } from '@steady/domain/time/clock';
import type { Job } from '../jobs/define-job';
import { removeInBatches } from '../store/remove-in-batches';
import { alertsTable, deliveriesTable, messagesTable, notesTable } from './tables';

const MESSAGE_RETENTION_MS = 30 * DAY_MS;
const HISTORY_RETENTION_MS = 90 * DAY_MS;

export const purgeMessages: Job = {
  name: 'purge_messages',
  intervalMinutes: 30,
  async run(_payload, { store, clock }) {
    const expired = { lt: clock.now() - HISTORY_RETENTION_MS };
    const alerts = await store.find(alertsTable, { receivedAt: expired });
    await store.remove(deliveriesTable, { alertId: { in: alerts.map(({ id }) => id) } });
    await store.remove(alertsTable, { receivedAt: expired });
    await store.remove(notesTable, { at: expired });
    await removeInBatches(store, messagesTable, 'createdAt', clock.now() - MESSAGE_RETENTION_MS);
  },
};
