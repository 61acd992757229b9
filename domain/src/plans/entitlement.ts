import * as z from 'zod';
import { instantSchema } from '../fields';
import { DAY_MS } from '../time/clock';
import type { Offering } from './offerings';

const planSchema = z.object({
  tier: z.enum(['free', 'premium', 'family']),
  extraSeats: z.int().min(0),
  /** Null: it does not expire. */
  expiresAt: instantSchema.nullable(),
});
/** What a person has bought. It may have expired. */
export type Plan = z.infer<typeof planSchema>;

export const entitlementSchema = planSchema.extend({
  /** The name of the Family owner, if the tier comes from a seat. */
  providedBy: z.string().nullable(),
});
/** What a person may use now, from their own plan or from a Family seat. */
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_PLAN: Plan = { tier: 'free', extraSeats: 0, expiresAt: null };
export const FREE_ENTITLEMENT: Entitlement = { ...FREE_PLAN, providedBy: null };

export function isPaidPlanActive({ tier, expiresAt }: Plan, now: number): boolean {
  return tier !== 'free' && (expiresAt === null || now < expiresAt);
}

/** The plan after buying `offering`. Null for an add-on without an active paid plan. */
export function applyOffering(plan: Plan, offering: Offering, now: number): Plan | null {
  const isActive = isPaidPlanActive(plan, now);
  if (offering.kind === 'addOn') {
    return isActive ? { ...plan, extraSeats: plan.extraSeats + offering.seatCount } : null;
  }
  const isRenewal = isActive && plan.tier === offering.id;
  const startsAt = isRenewal ? plan.expiresAt : now;
  const expiresAt = startsAt === null ? null : startsAt + offering.durationDays * DAY_MS;
  return { ...plan, tier: offering.id, expiresAt };
}
