import * as z from 'zod';
import {
  ALERT_RESPONSES,
  alertSchema,
  reachProblemSchema,
  receivedAlertSchema,
  sentAlertSchema,
} from '../alerts/alert';
import { messagePayloadSchema } from '../alerts/message-payload';
import { updateSchema } from '../alerts/update';
import { defineRequiredText, idSchema, instantSchema } from '../fields';
import { defineEndpoints, emptySchema } from './endpoint';
import { subjectInputSchema } from './records';

export const INBOX_PAGE_SIZE = 200;
export const noteTextSchema = defineRequiredText(500);

const linkInputSchema = z.object({ linkId: idSchema });
const alertInputSchema = z.object({ id: idSchema });

const wordedMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  isUrgent: z.boolean(),
  payload: messagePayloadSchema,
});
/** An inbox message in its receiver's language. It holds a name and a time, and nothing else. */
export type WordedMessage = z.infer<typeof wordedMessageSchema>;

export const alertErrors = {};

export const alertEndpoints = defineEndpoints({
  sendAlert: {
    path: '/api/alerts/send',
    summary: 'Alert every permitted caregiver; the same id again changes only the need',
    input: alertSchema,
    output: emptySchema,
  },
  resolveAlert: {
    path: '/api/alerts/resolve',
    summary: 'End an alert and the earlier ones, or cancel one that has not arrived',
    input: alertSchema.pick({ id: true, ownerId: true }),
    output: emptySchema,
  },
  getSentAlert: {
    path: '/api/alerts/sent',
    summary: "Read the owner's open alert with each caregiver's state",
    input: z.object({ ownerId: idSchema }),
    output: z.object({ alert: sentAlertSchema.nullable() }),
  },
  listOpenAlerts: {
    path: '/api/alerts/open',
    summary: 'List the latest open alert of each supported person',
    input: emptySchema,
    output: z.object({ alerts: z.array(receivedAlertSchema) }),
  },
  readAlert: {
    path: '/api/alerts/read',
    summary: 'Read a received alert, which marks it as seen',
    input: alertInputSchema,
    output: receivedAlertSchema,
  },
  answerAlert: {
    path: '/api/alerts/answer',
    summary: 'Answer a received alert',
    input: alertInputSchema.extend({ response: z.enum(ALERT_RESPONSES) }),
    output: emptySchema,
  },
  getAlertReach: {
    path: '/api/alerts/reach',
    summary: 'Read why an alert would not reach the account with the app closed',
    input: z.object({ ownerId: idSchema }),
    output: z.object({ problem: reachProblemSchema.nullable() }),
  },
  listInbox: {
    path: '/api/inbox/list',
    summary: "List the account's unacknowledged messages, newest first",
    input: emptySchema,
    output: z.object({
      messages: z.array(wordedMessageSchema.extend({ shouldNotify: z.boolean() })),
    }),
  },
  acknowledgeMessages: {
    path: '/api/inbox/acknowledge',
    summary: 'Remove messages from the inbox',
    input: z.object({ ids: z.array(idSchema).max(INBOX_PAGE_SIZE) }),
    output: emptySchema,
  },
  setPushToken: {
    path: '/api/inbox/push-token',
    summary: "Set or remove the session's Expo push token",
    input: z.object({
      token: z
        .string()
        .regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/)
        .nullable(),
    }),
    output: emptySchema,
  },
  listUpdates: {
    path: '/api/updates/list',
    summary: "List a supported person's updates of the last 7 days, newest first",
    input: subjectInputSchema.extend({ limit: z.int().min(1).max(500) }),
    output: z.object({ updates: z.array(updateSchema) }),
  },
  listNotes: {
    path: '/api/notes/list',
    summary: "List an active link's latest notes, newest first",
    input: linkInputSchema,
    output: z.object({
      notes: z.array(
        z.object({
          id: idSchema,
          authorId: idSchema,
          authorName: z.string(),
          text: z.string(),
          at: instantSchema,
        }),
      ),
      otherName: z.string(),
    }),
  },
  sendNote: {
    path: '/api/notes/send',
    summary: 'Send a note to the other side of an active link',
    input: linkInputSchema.extend({ id: idSchema, text: noteTextSchema }),
    output: emptySchema,
  },
  getDoseWatch: {
    path: '/api/dose-watches/get',
    summary: "Read whether a link's caregiver is told of unmarked doses",
    input: linkInputSchema,
    output: z.object({ isEnabled: z.boolean() }),
  },
  setDoseWatch: {
    path: '/api/dose-watches/set',
    summary: 'Ask to be told of unmarked doses, or stop',
    input: linkInputSchema.extend({ isEnabled: z.boolean() }),
    output: emptySchema,
  },
});
