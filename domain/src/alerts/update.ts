import * as z from 'zod';
import { entities } from '../entities/registry';
import { idSchema, instantSchema } from '../fields';

const baseSchema = z.object({ id: z.string(), at: instantSchema });
const { emotion, intensity } = entities.emotionEntry.schema.shape;

/** One entry of the updates feed. It holds facts, and the reader's app words them. */
export const updateSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({
    kind: z.literal('routine'),
    name: z.string(),
    doneCount: z.int(),
    stepCount: z.int(),
  }),
  baseSchema.extend({
    kind: z.literal('routineChange'),
    name: z.string(),
    authorId: idSchema,
    /** No device of the owner has it yet, so their reminders still follow the old routine. */
    isPending: z.boolean(),
  }),
  baseSchema.extend({
    kind: z.literal('dose'),
    name: z.string(),
    status: z.enum(['taken', 'skipped', 'unmarked']),
  }),
  baseSchema.extend({ kind: z.literal('emotion'), emotion, intensity }),
  baseSchema.extend({ kind: z.literal('crisis'), isResolved: z.boolean() }),
  baseSchema.extend({ kind: z.literal('note'), authorId: idSchema, text: z.string() }),
]);
export type Update = z.infer<typeof updateSchema>;
