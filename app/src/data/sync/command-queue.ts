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

interface CommandState {
  priority: number;
  /** Set once the server has rejected the command permanently. */
  errorCode: ErrorCode | null;
  /** True if storing the command failed, so closing the app would lose it. */
  isMemoryOnly: boolean;
}

export type QueuedCommand = { [Name in EndpointName]: Command<Name> & CommandState }[EndpointName];

export type CommandQueue = ReturnType<typeof createCommandQueue>;

/** Commands are sent from memory and written through to SQLite, so failing storage stops none. */
export function createCommandQueue(database: Database) {
  const { emit, subscribe } = createEmitter<'queued' | 'settled'>();
  const commandsById = new Map<string, QueuedCommand>();

  async function loadCommands(): Promise<void> {
    const rows = await database.execute<{ id: string; input: string }>(
      `SELECT id, endpoint, input, priority, error_code AS errorCode
       FROM commands WHERE json_valid(input) ORDER BY rowid`,
    );
    for (const row of rows) {
      const command = { ...row, input: JSON.parse(row.input) as unknown, isMemoryOnly: false };
      commandsById.set(row.id, command as QueuedCommand);
    }
  }

  function getSortedCommands(): QueuedCommand[] {
    return [...commandsById.values()].sort((first, second) => first.priority - second.priority);
  }

  async function addCommand(command: QueuedCommand): Promise<void> {
    const { id, endpoint, input, priority } = command;
    commandsById.delete(id);
    commandsById.set(id, command);
    try {
      const values = [id, endpoint, JSON.stringify(input), priority];
      await database.execute('REPLACE INTO commands VALUES (?, ?, ?, ?, NULL)', values);
    } catch (error) {
      if (commandsById.get(id) === command)
        commandsById.set(id, { ...command, isMemoryOnly: true });
      throw error;
    } finally {
      emit('queued');
    }
  }

  /** Rejects with a `StorageError` if the command is queued in memory only. */
  function enqueueCommand<Name extends EndpointName>(
    command: Command<Name>,
    priority: keyof typeof PRIORITIES = 'normal',
  ): Promise<void> {
    const state = { priority: PRIORITIES[priority], errorCode: null, isMemoryOnly: false };
    return addCommand({ ...command, ...state } as QueuedCommand);
  }

  /** Queues those of `previousCommands` that are unsent and were never stored. */
  async function adoptCommands(previousCommands: QueuedCommand[]): Promise<void> {
    await Promise.allSettled(
      previousCommands
        .filter(({ isMemoryOnly, errorCode }) => isMemoryOnly && errorCode === null)
        .map((command) => addCommand({ ...command, isMemoryOnly: false })),
    );
  }

  async function cancelCommand(id: string): Promise<void> {
    commandsById.delete(id);
    emit('settled');
    await database.execute('DELETE FROM commands WHERE id = ?', [id]);
  }

  async function markRefused(command: QueuedCommand, errorCode: ErrorCode): Promise<void> {
    commandsById.set(command.id, { ...command, errorCode });
    emit('settled');
    await database.execute('UPDATE commands SET error_code = ? WHERE id = ?', [
      errorCode,
      command.id,
    ]);
  }

  async function sendCommand(callApi: CallApi, command: QueuedCommand): Promise<void> {
    const { id, endpoint, input } = command;
    let errorCode: ErrorCode | null = null;
    try {
      await callApi(endpoint, input);
    } catch (error) {
      errorCode = getErrorCode(error);
      if (errorCode === null || isSessionEndedError(error) || isRetryableError(error)) throw error;
    }
    const wasReplaced = commandsById.get(id)?.input !== input;
    if (wasReplaced) return;
    // If storage fails here, the next launch repeats the command, which is idempotent.
    await (errorCode ? markRefused(command, errorCode) : cancelCommand(id)).catch(() => undefined);
  }

  /** Reads the queue again after each request, so a new alert precedes the queued commands. */
  async function sendCommands(callApi: CallApi): Promise<void> {
    for (;;) {
      const command = getSortedCommands().find(({ errorCode }) => errorCode === null);
      if (!command) return;
      await sendCommand(callApi, command);
    }
  }

  return {
    subscribe,
    loadCommands,
    listCommands: () => Promise.resolve(getSortedCommands()),
    enqueueCommand,
    adoptCommands,
    cancelCommand,
    sendCommands,
  };
}
