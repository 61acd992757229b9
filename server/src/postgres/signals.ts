import pg from 'pg';
import type { ServerSignal, SignalListener } from '../store/store';

export const SIGNAL_CHANNEL = 'change_signals';
const RECONNECT_DELAY_MS = 1000;
/** A connection that a failover or a firewall drops reports no error until it is used. */
const HEARTBEAT_INTERVAL_MS = 3000;
const RESPONSE_TIMEOUT_MS = 5000;

export interface SignalPayload {
  accountId: string;
  signal: ServerSignal;
}

/** Holds a LISTEN connection and reopens it whenever it fails. Resolves to the stop function. */
export async function listenForSignals(databaseUrl: string, listener: SignalListener) {
  let currentClient: pg.Client | null = null;
  let timer: NodeJS.Timeout | undefined;

  /** Ignores a client that has been replaced or stopped. */
  function scheduleAction(client: pg.Client, delayMs: number, action: () => Promise<void>): void {
    if (client !== currentClient) return;
    clearTimeout(timer);
    timer = setTimeout(() => void action(), delayMs);
  }

  function scheduleHeartbeat(client: pg.Client): void {
    scheduleAction(client, HEARTBEAT_INTERVAL_MS, () =>
      client.query('select').then(
        () => scheduleHeartbeat(client),
        () => scheduleReconnect(client),
      ),
    );
  }

  function scheduleReconnect(failedClient: pg.Client): void {
    scheduleAction(failedClient, RECONNECT_DELAY_MS, () => {
      void failedClient.end();
      const client = createClient();
      return startListening(client).then(listener.onReconnect, () => scheduleReconnect(client));
    });
  }

  function createClient(): pg.Client {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    client.on('notification', ({ payload = '' }) => {
      const { accountId, signal } = JSON.parse(payload) as SignalPayload;
      listener.onSignal(accountId, signal);
    });
    client.on('error', () => scheduleReconnect(client));
    return client;
  }

  async function startListening(client: pg.Client): Promise<void> {
    currentClient = client;
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
    scheduleHeartbeat(client);
  }

  await startListening(createClient());
  return async () => {
    const client = currentClient;
    currentClient = null;
    clearTimeout(timer);
    await client?.end();
  };
}
