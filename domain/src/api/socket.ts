import * as z from 'zod';
import { idSchema } from '../fields';
import { recordPageSchema, syncCursorSchema } from './records';

export const SOCKET_PATH = '/api/socket';
/** The close code for a missing, expired or revoked session. */
export const SOCKET_UNAUTHORIZED_CODE = 4401;

/** The client's only message. A token in the URL would reach proxy logs. */
export const socketHelloSchema = z.object({ token: z.string() });

/** The result of a pull from `previousCursor`. A device at any other cursor must pull for itself. */
const signalPageSchema = recordPageSchema.extend({ previousCursor: syncCursorSchema });
export type SignalPage = z.infer<typeof signalPageSchema>;

/** Says that something changed. The client fetches it through the checked API. */
export const changeSignalSchema = z.discriminatedUnion('topic', [
  z.object({
    topic: z.literal('records'),
    ownerId: idSchema,
    /** The random id of the write batch. The device that pushed it needs no further sync. */
    checkpoint: idSchema.optional(),
    /** A small batch's records, which only the owner's own live sessions get. */
    page: signalPageSchema.optional(),
  }),
  /** Anything that the server decides: links, alerts, plan, sessions. Also sent on connection. */
  z.object({ topic: z.literal('account') }),
]);
export type ChangeSignal = z.infer<typeof changeSignalSchema>;
