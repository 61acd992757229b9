import { createMemoryStore } from '@steady/dev/memory/memory-store';
import type { TableRows } from '@steady/dev/memory/memory-queries';
import { TEST_PASSWORD_HASH } from '@steady/dev/testing/test-password';
import type { SessionGrant } from '@steady/domain/api/accounts';
import { endpoints, type EndpointName } from '@steady/domain/api/contract';
import { ApiError, ERROR_STATUS, type ServerErrorCode } from '@steady/domain/api/errors';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { Clock } from '@steady/domain/time/clock';
import { accountsTable } from '@steady/server/accounts/tables';
import { applyEdits } from '@steady/server/records/apply-edits';
import { createPerson } from '@steady/server/records/people';
import { recordsTable, toSyncRecord } from '@steady/server/records/tables';
import { handlers, tables } from '@steady/server/registry';
import type { WriteBatch } from '@steady/server/store/store';

export interface ApiResponse {
  status: number;
  body: string;
}

export type SimulatedServer = ReturnType<typeof createSimulatedServer>;

/** The real handlers and contract on the in-memory store, without HTTP, signed tokens or jobs. */
export function createSimulatedServer(clock: Clock) {
  const tableRows: TableRows = new Map();
  const store = createMemoryStore(tableRows, () => undefined);
  const context = { store, clock, tables, pushSender: null, tokenSecret: 'simulation-secret' };
  /** Every write batch that has been signalled, including those that a restore has undone. */
  const batches = new Set<WriteBatch>();
  void store.subscribe({
    onSignal: (_accountId, { batch }) => batch && batches.add(batch),
    onReconnect: () => undefined,
  });

  async function handleRequest(
    accountId: string,
    name: EndpointName,
    input: unknown,
  ): Promise<ApiResponse> {
    const handle = handlers[name] as (input: unknown, context: object) => Promise<unknown>;
    try {
      const output = await handle(endpoints[name].input.parse(input), { ...context, accountId });
      return { status: 200, body: JSON.stringify(output) };
    } catch (error) {
      // Invalid input and a crashed handler both fail the seed.
      if (!(error instanceof ApiError)) throw error;
      const { code, message } = error as ApiError<ServerErrorCode>;
      return { status: ERROR_STATUS[code], body: JSON.stringify({ code, message }) };
    }
  }

  async function listRecords(ownerId: string) {
    return (await store.find(recordsTable, { ownerId })).map(toSyncRecord);
  }

  function insertPerson(id: string): Promise<void> {
    const now = clock.now();
    return store.transaction([], async (transaction) => {
      await createPerson(transaction, id, now);
      await applyEdits(transaction, { ownerId: id, actorId: id, now }, [
        { entity: 'preferences', id: SINGLETON_ID, data: { displayName: id, language: 'en' } },
        { entity: 'zoneChange', id: 'first', data: { zone: 'Europe/Madrid', from: now } },
      ]);
    });
  }

  /** The token of the returned grant is the account's id. */
  async function insertAccount(id: string): Promise<SessionGrant> {
    const account = { id, email: `${id}@example.org` };
    const now = clock.now();
    await store.put(accountsTable, [
      { ...account, isEmailVerified: true, passwordHash: TEST_PASSWORD_HASH, createdAt: now },
    ]);
    await insertPerson(id);
    return { token: id, account, records: await listRecords(id), serverTime: now };
  }

  /** Returns the function that restores the backup. Stored rows are never mutated. */
  function takeBackup(): () => void {
    const backup = [...tableRows].map(([name, rows]) => [name, new Map(rows)] as const);
    return () => {
      tableRows.clear();
      for (const [name, rows] of backup) tableRows.set(name, new Map(rows));
    };
  }

  return { store, batches, handleRequest, listRecords, insertPerson, insertAccount, takeBackup };
}
