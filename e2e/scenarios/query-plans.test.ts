import { createScratchDatabase, HAS_POSTGRES } from '@steady/dev/testing/test-backend';
import { findRecordsByKey } from '@steady/server/records/find-records';
import { pullSignalPage } from '@steady/server/records/pull-page';
import { recordsTable } from '@steady/server/records/tables';
import { openPostgresBackend } from '@steady/server/startup';
import { beforeAll, describe, expect, test } from 'vitest';

const RECORD_COUNT = 5000;
const READ_COUNTERS = { name: 'pg_stat_xact_user_tables' };

describe.runIf(HAS_POSTGRES)('PostgreSQL, with no statistics of a long history', () => {
  let store;

  beforeAll(async () => {
    const { databaseUrl, dropDatabase } = await createScratchDatabase();
    ({ store } = await openPostgresBackend(databaseUrl));
    const fields = { data: {}, sortKey: '9999', updatedAt: 0, updatedBy: 'a', deviceId: 'a' };
    await store.put(
      recordsTable,
      Array.from({ length: RECORD_COUNT }, (_, version) => ({
        ownerId: 'a',
        entity: 'card',
        id: `card-${version}`,
        version,
        ...fields,
      })),
    );
    return () => store.close().then(dropDatabase);
  });

  function countRowsRead(runQuery) {
    return store.transaction([], async (transaction) => {
      async function readCounter() {
        const [counters] = await transaction.find(READ_COUNTERS, { relname: 'cards' });
        return counters.seqTupRead + counters.idxTupFetch;
      }
      const initialCount = await readCounter();
      await runQuery(transaction);
      return (await readCounter()) - initialCount;
    });
  }

  test('a lookup by key reads one row', async () => {
    const keys = [{ entity: 'card', id: 'card-7' }];
    expect(await countRowsRead((queries) => findRecordsByKey(queries, 'a', keys))).toBe(1);
  });

  test('the page of a batch of one record reads one row', async () => {
    const batch = {
      ownerId: 'a',
      entities: ['card'],
      previousCursor: { version: 6 },
      cursor: { version: 7 },
    };
    expect(await countRowsRead((queries) => pullSignalPage(queries, batch))).toBe(1);
  });
});
