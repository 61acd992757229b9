import type { Clock } from '@steady/domain/time/clock';
import type { FastifyBaseLogger } from 'fastify';
import type { PushSender } from './alerts/push-sender';
import type { AssistantService } from './assistant/assistant-service';
import type { Mailer } from './mail/mailer';
import type { AnyTable, Store } from './store/store';

/** What handlers and jobs work with. An entry point injects everything but `log` and `tables`. */
export interface ServerContext {
  store: Store;
  mailer: Mailer;
  clock: Clock;
  /** Null: the assistant answers that it is unavailable. */
  assistant: AssistantService | null;
  /** Null: no remote push is sent. */
  pushSender: PushSender | null;
  /** A `{z}/{x}/{y}` template. Null: locations are drawn on a plain background. */
  mapTileUrl: string | null;
  /** The credit that the tiles' license requires, as plain text. */
  mapAttribution: string | null;
  tokenSecret: string;
  /** Every table of every module, for deletion and export. */
  tables: readonly AnyTable[];
  /** Never log users' text, addresses, coordinates or error messages. */
  log: FastifyBaseLogger;
}
