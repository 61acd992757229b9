import {
  FREE_ENTITLEMENT,
  FREE_PLAN,
  isPaidPlanActive,
  type Entitlement,
  type Plan,
} from '@steady/domain/plans/entitlement';
import { loadPreferences } from '../records/find-records';
import type { Queries } from '../store/store';
import { entitlementsTable, familySeatsTable } from './tables';

/** What the person has bought, even if it has expired. */
export async function loadPlan(queries: Queries, personId: string): Promise<Plan> {
  const [row] = await queries.find(entitlementsTable, { personId });
  const { tier, extraSeats, expiresAt } = row ?? FREE_PLAN;
  return { tier, extraSeats, expiresAt };
}

/** A person's effective tier at `now`. Paid features need a `tier` other than `free`. */
export async function loadEntitlement(
  queries: Queries,
  personId: string,
  now: number,
): Promise<Entitlement> {
  const ownPlan = await loadPlan(queries, personId);
  if (isPaidPlanActive(ownPlan, now)) return { ...ownPlan, providedBy: null };

  const seats = await queries.find(familySeatsTable, { memberId: personId, hasSeat: true });
  const familyPlans = await queries.find(entitlementsTable, {
    personId: { in: seats.map(({ ownerId }) => ownerId) },
    tier: 'family',
  });
  const getEndTime = ({ expiresAt }: Plan) => expiresAt ?? Number.MAX_SAFE_INTEGER;
  const [longestPlan] = familyPlans
    .filter((plan) => isPaidPlanActive(plan, now))
    .sort((a, b) => getEndTime(b) - getEndTime(a));
  if (!longestPlan) return FREE_ENTITLEMENT;

  const { displayName } = await loadPreferences(queries, longestPlan.personId);
  return {
    tier: 'premium',
    extraSeats: 0,
    expiresAt: longestPlan.expiresAt,
    providedBy: displayName,
  };
}
