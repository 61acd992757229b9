import { DAY_MS } from '@steady/domain/time/clock';
import type { Job } from '../jobs/define-job';
import { removeInBatches } from '../store/remove-in-batches';
import { checkpointsTable } from './tables';

/** A device that was offline for longer syncs everything again, as after a restore. */
const CHECKPOINT_RETENTION_MS = 90 * DAY_MS;

export const purgeCheckpoints: Job = {
  name: 'purge_checkpoints',
  intervalMinutes: 30,
  run: (_payload, { store, clock }) =>
    removeInBatches(store, checkpointsTable, 'createdAt', clock.now() - CHECKPOINT_RETENTION_MS),
};
