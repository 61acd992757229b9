import * as z from 'zod';
import offeringsFile from './offerings.json' with { type: 'json' };

const pricedSchema = z.object({ price: z.number().min(0), currency: z.string().length(3) });

const offeringSchema = z.discriminatedUnion('kind', [
  pricedSchema.extend({
    kind: z.literal('plan'),
    id: z.enum(['premium', 'family']),
    durationDays: z.int().min(1),
  }),
  pricedSchema.extend({
    kind: z.literal('addOn'),
    id: z.enum(['oneSeat', 'tenSeats']),
    seatCount: z.int().min(1),
  }),
]);

export type Offering = z.infer<typeof offeringSchema>;
export type PlanId = Offering['id'];

export const OFFERINGS = z.array(offeringSchema).parse(offeringsFile);
