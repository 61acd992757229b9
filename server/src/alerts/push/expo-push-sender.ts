import { CHANNEL_IDS } from '@steady/domain/alerts/channels';
import type { WordedMessage } from '@steady/domain/api/alerts';
import * as z from 'zod';
import type { PushFailure, PushSender } from '../push-sender';

const TTL_SECONDS = 24 * 60 * 60;
const FAILURE_STATUSES: Record<string, PushFailure['status']> = {
  DeviceNotRegistered: 'unregisteredToken',
  MessageRateExceeded: 'retry',
};

const failureSchema = z
  .object({
    status: z.literal('error'),
    details: z.object({ error: z.string().optional() }).optional(),
  })
  .transform(({ details }): PushFailure => {
    const code = details?.error ?? 'Unknown';
    return { status: FAILURE_STATUSES[code] ?? 'refused', code };
  });
const ticketSchema = z
  .object({ status: z.literal('ok'), id: z.string() })
  .transform(({ id }) => ({ status: 'accepted' as const, ticketId: id }));
const receiptSchema = z
  .object({ status: z.literal('ok') })
  .transform(() => ({ status: 'accepted' as const }));

const sendResponseSchema = z.object({ data: z.tuple([ticketSchema.or(failureSchema)]) });
const receiptsResponseSchema = z.object({
  data: z.record(z.string(), receiptSchema.or(failureSchema)),
});

function toExpoMessage(to: string, { title, body, isUrgent, payload }: WordedMessage) {
  const delivery = isUrgent
    ? { channelId: CHANNEL_IDS.alerts, sound: 'default', interruptionLevel: 'time-sensitive' }
    : { channelId: CHANNEL_IDS.updates };
  // Doze defers a push of normal priority, and every push here is visible.
  return { to, title, body, data: payload, ttl: TTL_SECONDS, priority: 'high', ...delivery };
}

interface ExpoPushOptions {
  /** The push API's base URL, to which `/send` and `/getReceipts` are added. */
  url: string;
  /** Needed if the Expo project has enhanced push security. */
  accessToken?: string;
  timeoutMs?: number;
}

/** Uses `fetch`, because expo-server-sdk has no timeout and no option for the URL. */
export function createExpoPushSender({
  url,
  accessToken,
  timeoutMs = 8000,
}: ExpoPushOptions): PushSender {
  async function postJson(path: string, body: unknown): Promise<unknown> {
    const response = await fetch(url.replace(/\/$/, '') + path, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return response.json();
    await response.body?.cancel();
    throw new Error(`Expo push request ${path} failed with status ${response.status}`);
  }

  return {
    async sendPush(token, message) {
      const response = await postJson('/send', [toExpoMessage(token, message)]);
      return sendResponseSchema.parse(response).data[0];
    },
    async fetchReceipt(ticketId) {
      const response = await postJson('/getReceipts', { ids: [ticketId] });
      return receiptsResponseSchema.parse(response).data[ticketId] ?? null;
    },
  };
}
