import { emailCodesTable } from '../accounts/tables';
import type { Job } from '../jobs/define-job';
import type { Filter, Queries } from '../store/store';
import { handoversTable, type HandoverRow } from './tables';

export const HANDOVER_CODE_PURPOSE = 'handover';
/** An unknown address takes the same steps with this id, so timing does not reveal it. */
export const UNKNOWN_PROFILE_ID = 'unknown';

export async function findPendingHandover(
  queries: Queries,
  filter: Filter<HandoverRow>,
  now: number,
): Promise<HandoverRow | undefined> {
  const [handover] = await queries.find(handoversTable, { ...filter, expiresAt: { gt: now } });
  return handover;
}

/** Also removes the code, which must not work for a later handover to another address. */
export async function removeHandover(queries: Queries, ownerId: string): Promise<void> {
  await queries.remove(handoversTable, { ownerId });
  await queries.remove(emailCodesTable, { personId: ownerId, purpose: HANDOVER_CODE_PURPOSE });
}

export const purgeHandovers: Job = {
  name: 'purge_handovers',
  intervalMinutes: 30,
  run: (_payload, { store, clock }) =>
    store.remove(handoversTable, { expiresAt: { lte: clock.now() } }),
};
