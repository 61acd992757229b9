import type { FamilyUsage } from '@steady/domain/api/plans';
import { getCaregiverLimit, type FamilySeats } from '@steady/domain/plans/seats';
import { loadCircleNames } from '../access/circle-names';
import { requireFullAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import type { Queries } from '../store/store';
import { listCaregiverIds, listSeatCandidateIds, loadFamilySeats } from './family-seats';
import { loadEntitlement } from './load-entitlement';

async function loadFamilyUsage(
  queries: Queries,
  { ownerId, capacity, seatedIds }: FamilySeats,
): Promise<FamilyUsage> {
  const candidateIds = await listSeatCandidateIds(queries, ownerId);
  const memberIds = [...new Set([...candidateIds, ...seatedIds])].filter((id) => id !== ownerId);
  const getCircleName = await loadCircleNames(queries, ownerId, memberIds);
  return {
    capacity,
    usedCount: seatedIds.length,
    members: memberIds.map((id) => ({
      id,
      name: getCircleName(id).name,
      hasSeat: seatedIds.includes(id),
    })),
  };
}

export const getSeatUsage: Handler<'getSeatUsage'> = async (
  { ownerId },
  { store, clock, accountId },
) => {
  await requireFullAccess(store, accountId, ownerId);
  const now = clock.now();
  const family = await loadFamilySeats(store, ownerId, now);
  return {
    caregiverCount: (await listCaregiverIds(store, [ownerId])).length,
    caregiverLimit: getCaregiverLimit(await loadEntitlement(store, ownerId, now)),
    family: family && (await loadFamilyUsage(store, family)),
  };
};
