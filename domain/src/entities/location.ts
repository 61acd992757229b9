import * as z from 'zod';
import { defineOpenObject, idSchema, instantSchema } from '../fields';
import { defineEntity, toInstantSortKey } from './define-entity';

const locationPoint = defineEntity({
  schema: defineOpenObject({
    at: instantSchema,
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    /** The radius of uncertainty. Null if the device reported none. */
    accuracyM: z.number().min(0).nullable(),
  }),
  readableWith: ['location'],
  writableWith: [],
  getSortKey: ({ at }) => toInstantSortKey(at),
});
export type LocationPoint = z.output<typeof locationPoint.schema>;

/**
 * One decision of the owner. Events are append-only, so no device can overwrite another's
 * decision, and a late upload is checked against the consent in effect when it was recorded.
 */
const locationEvent = defineEntity({
  schema: defineOpenObject({
    kind: z.enum(['enabled', 'disabled', 'cleared']),
    at: instantSchema,
    /** Where the decision was made. For `enabled`, the one device that records. */
    sourceDeviceId: idSchema,
  }),
  readableWith: [],
  writableWith: [],
});
export type LocationEvent = z.output<typeof locationEvent.schema>;

export const locationEntities = { locationPoint, locationEvent };
