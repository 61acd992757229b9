import * as z from 'zod';
import { idSchema, instantSchema } from '../fields';
import { DAY_MS } from '../time/clock';

export const ALERT_NEEDS = ['textMe', 'callMe', 'comeHere'] as const;
export type AlertNeed = (typeof ALERT_NEEDS)[number];

export const ALERT_RESPONSES = [
  'comingNow',
  'comingIn10',
  'comingIn30',
  'willText',
  'willCall',
  'cannotCome',
] as const;
export type AlertResponse = (typeof ALERT_RESPONSES)[number];

/** An alert that its sender never ends stops being open after this long. */
export const ALERT_OPEN_DURATION_MS = DAY_MS;

const deliverySchema = z.object({
  caregiverId: idSchema,
  name: z.string(),
  /** False if nothing reaches this caregiver while their app is closed. */
  isReachable: z.boolean(),
  seenAt: instantSchema.nullable(),
  response: z.enum(ALERT_RESPONSES).nullable(),
  respondedAt: instantSchema.nullable(),
});
export type AlertDelivery = z.infer<typeof deliverySchema>;

export const alertSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  need: z.enum(ALERT_NEEDS).nullable(),
  pressedAt: instantSchema,
});
export type Alert = z.infer<typeof alertSchema>;

/** An alert as its sender sees it. */
export const sentAlertSchema = alertSchema.extend({
  receivedAt: instantSchema,
  deliveries: z.array(deliverySchema),
});

/** An alert as one caregiver sees it. */
export const receivedAlertSchema = alertSchema.extend({
  ownerName: z.string(),
  receivedAt: instantSchema,
  resolvedAt: instantSchema.nullable(),
  response: deliverySchema.shape.response,
});
export type ReceivedAlert = z.infer<typeof receivedAlertSchema>;

/** Why an alert would not reach a caregiver whose app is closed. */
export const reachProblemSchema = z.enum(['alertsOff', 'emailOff', 'emailUnverified']);
export type ReachProblem = z.infer<typeof reachProblemSchema>;
