import type { WordedMessage } from '@steady/domain/api/alerts';

/** `unregisteredToken`: stop using the token. `retry`: send again later. `refused`: the operator must act. */
export interface PushFailure {
  status: 'unregisteredToken' | 'retry' | 'refused';
  /** The push service's own error code. */
  code: string;
}

/** Both calls reject on a timeout or a failed request, so that their job is retried. */
export interface PushSender {
  /** `accepted` means that the push service has it, not that the device does. */
  sendPush: (
    token: string,
    message: WordedMessage,
  ) => Promise<{ status: 'accepted'; ticketId: string } | PushFailure>;
  /** `accepted` means that Apple or Google has it. Null if the receipt is not ready. */
  fetchReceipt: (ticketId: string) => Promise<{ status: 'accepted' } | PushFailure | null>;
}
