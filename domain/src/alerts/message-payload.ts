import * as z from 'zod';
import { idSchema } from '../fields';

/** What the notification of an inbox message carries, whether it is local or a remote push. */
export const messagePayloadSchema = z.object({
  messageId: idSchema,
  receiverId: idSchema,
  /** The route that a tap opens. It can only name a screen of the app. */
  path: z.string().regex(/^\/\w[\w/.:-]*$/),
});
