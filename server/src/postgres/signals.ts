import type { ChangeSignal } from '@steady/domain/api/socket';
import pg from 'pg';
import type { SignalListener } from '../store/store';

export const SIGNAL_CHANNEL = 'change_signals';
const RECONNECT_DELAY_MS = 1000;

export interface SignalPayload {
  accountId: string;
  signal: ChangeSignal;
}

/** Holds a LISTEN connection and reopens it whenever it ends. Resolves to the stop function. */
export async function listenForSignals(databaseUrl: string, listener: SignalListener) {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('notification', ({ payload = '' }) => {
      const { accountId, signal } = JSON.parse(payload) as SignalPayload;
      listener.onSignal(accountId, signal);
    });
    client.on('error', scheduleReconnect);
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      void client.end();
      connect().then(listener.onReconnect, scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
