import * as z from 'zod';
import { idSchema } from '../fields';
import { entitlementSchema } from '../plans/entitlement';
import { defineEndpoints, emptySchema } from './endpoint';

const familyUsageSchema = z.object({
  capacity: z.int(),
  /** Includes the owner's seat. */
  usedCount: z.int(),
  /** Everyone but the owner who has a seat or may be given one. */
  members: z.array(z.object({ id: idSchema, name: z.string(), hasSeat: z.boolean() })),
});
export type FamilyUsage = z.infer<typeof familyUsageSchema>;

const seatUsageSchema = z.object({
  caregiverCount: z.int(),
  caregiverLimit: z.int(),
  family: familyUsageSchema.nullable(),
});
export type SeatUsage = z.infer<typeof seatUsageSchema>;

export const planErrors = { circleFull: 409, addOnNeedsPlan: 409, familyPlanRequired: 403 };

/** No endpoint grants a plan: only server code that has verified a purchase does. */
export const planEndpoints = defineEndpoints({
  getEntitlement: {
    path: '/api/plans/entitlement',
    summary: "Read the account's effective tier",
    input: emptySchema,
    output: entitlementSchema,
  },
  getSeatUsage: {
    path: '/api/plans/seats',
    summary: "Read a person's caregiver limit and the seats of their Family plan",
    input: z.object({ ownerId: idSchema }),
    output: seatUsageSchema,
  },
  setFamilySeat: {
    path: '/api/plans/set-seat',
    summary: "Give or free a seat of the account's Family plan",
    input: z.object({ memberId: idSchema, hasSeat: z.boolean() }),
    output: emptySchema,
  },
});
