import { toInstantSortKey } from '@steady/domain/entities/define-entity';
import { getRetentionStart } from '@steady/domain/location/recording-rules';
import type { Job } from '../jobs/define-job';
import { recordsTable } from '../records/tables';
import { removeInBatches } from '../store/remove-in-batches';

/** Leaves no tombstones: each device purges its own copy by the same rule. */
export const purgeLocationPoints: Job = {
  name: 'purge_location_points',
  intervalMinutes: 15,
  run(_payload, { store, clock }) {
    const cutoff = toInstantSortKey(getRetentionStart([], clock.now()));
    return removeInBatches(store, recordsTable, 'sortKey', cutoff, { entity: 'locationPoint' });
  },
};
