import type { EndpointInput, EndpointName } from '@steady/domain/api/contract';
import {
  getErrorCode,
  isRetryableError,
  isSessionEndedError,
  type ErrorCode,
} from '@steady/domain/api/errors';
import type { CallApi } from '../api/api-client';
import type { Database } from '../database/database';
import { createEmitter } from '../observable';

const PRIORITIES = { alert: 0, accessReduction: 1, normal: 2 };

/** An API call that must reach the server even if it is made offline. It must be idempotent. */
interface Command<Name extends EndpointName> {
  /** Queuing the same id again replaces the earlier command. */
  id: string;
  endpoint: Name;
  input: EndpointInput<Name>;
}

export type QueuedCommand = {
  /** `errorCode` is set once the server has refused it for good. */
  [Name in EndpointName]: Command<Name> & { errorCode: ErrorCode | null };
}[EndpointName];

export type CommandQueue = ReturnType<typeof createCommandQueue>;

export function createCommandQueue(database: Database) {
  const { emit, subscribe } = createEmitter<'queued' | 'settled'>();

  async function listCommands(): Promise<QueuedCommand[]> {
    const rows = await database.execute<{ input: string }>(
      'SELECT id, endpoint, input, error_code AS errorCode FROM commands ORDER BY priority, rowid',
    );
    return rows.map(
      (row) => ({ ...row, input: JSON.parse(row.input) as unknown }) as QueuedCommand,
    );
  }

  async function enqueueCommand<Name extends EndpointName>(
    { id, endpoint, input }: Command<Name>,
    priority: keyof typeof PRIORITIES = 'normal',
  ): Promise<void> {
    const values = [id, endpoint, JSON.stringify(input), PRIORITIES[priority]];
    await database.execute('REPLACE INTO commands VALUES (?, ?, ?, ?, NULL)', values);
    emit('queued');
  }

  async function cancelCommand(id: string): Promise<void> {
    await database.execute('DELETE FROM commands WHERE id = ?', [id]);
    emit('settled');
  }

  async function sendCommand(callApi: CallApi, { id, endpoint, input }: QueuedCommand) {
    // Matching the input too keeps a replacement that was queued during the request.
    const key = [id, JSON.stringify(input)];
    try {
      await callApi(endpoint, input);
      await database.execute('DELETE FROM commands WHERE id = ? AND input = ?', key);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === null || isSessionEndedError(error) || isRetryableError(error)) throw error;
      await database.execute('UPDATE commands SET error_code = ? WHERE id = ? AND input = ?', [
        code,
        ...key,
      ]);
    }
    emit('settled');
  }

  /** Reads the queue again after each request, so a new alert overtakes what is waiting. */
  async function sendCommands(callApi: CallApi): Promise<void> {
    for (;;) {
      const command = (await listCommands()).find(({ errorCode }) => errorCode === null);
      if (!command) return;
      await sendCommand(callApi, command);
    }
  }

  return { subscribe, listCommands, enqueueCommand, cancelCommand, sendCommands };
}
