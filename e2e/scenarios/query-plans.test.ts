import {
  createScratchDatabase,
  HAS_POSTGRES,
  queryDatabase,
} from '@steady/dev/testing/test-backend';
import { findRecordsByKey } from '@steady/server/records/find-records';
import { pullSignalPage } from '@steady/server/records/pull-page';
import { recordsTable } from '@steady/server/records/tables';
import { openPostgresBackend } from '@steady/server/startup';
import { beforeAll, describe, expect, test } from 'vitest';

const RECORD_COUNT = 5000;
const READ_COUNTERS = { name: 'pg_stat_xact_user_tables' };

/** As long as a UUID, which makes the primary key's index deeper than the others. */
const formatId = (index) => String(index).padStart(36, '0');

function buildCard(ownerId, index) {
  const fields = { data: {}, sortKey: '9999', updatedAt: 0, updatedBy: 'a', deviceId: 'a' };
  return { ownerId, entity: 'card', id: formatId(index), version: index, ...fields };
}

describe.runIf(HAS_POSTGRES).each(['no', 'stale'])(
  'PostgreSQL, with %s statistics',
  (statistics) => {
    let store;

    beforeAll(async () => {
      const { databaseUrl, dropDatabase } = await createScratchDatabase();
      ({ store } = await openPostgresBackend(databaseUrl));
      const indexes = Array.from({ length: RECORD_COUNT }, (_, index) => index);
      await queryDatabase(databaseUrl, 'alter table cards set (autovacuum_enabled = off)');
      if (statistics === 'stale') {
        await store.put(
          recordsTable,
          indexes.map((index) => buildCard(formatId(index), 0)),
        );
        await queryDatabase(databaseUrl, 'analyze cards');
      }
      await store.put(
        recordsTable,
        indexes.map((index) => buildCard('a', index)),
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
      const keys = [{ entity: 'card', id: formatId(7) }];
      expect(await countRowsRead((queries) => findRecordsByKey(queries, 'a', keys))).toBe(1);
    });

    test('a lookup of 1,000 keys reads only the 10 rows that exist', async () => {
      const keys = Array.from({ length: 1000 }, (_, index) =>
        buildCard('a', RECORD_COUNT - 10 + index),
      );
      expect(await countRowsRead((queries) => findRecordsByKey(queries, 'a', keys))).toBe(10);
    });

    test('a lookup by key leaves sorting enabled for later statements', async () => {
      const [{ setting }] = await store.transaction([], async (transaction) => {
        await findRecordsByKey(transaction, 'a', [buildCard('a', 7)]);
        return transaction.find({ name: 'pg_settings' }, { name: 'enable_sort' });
      });
      expect(setting).toBe('on');
    });

    // With stale statistics this range query can scan the owner's rows until the next ANALYZE.
    test.runIf(statistics === 'no')('the page of a batch of one record reads one row', async () => {
      const batch = {
        ownerId: 'a',
        entities: ['card'],
        previousCursor: { version: 6 },
        cursor: { version: 7 },
      };
      expect(await countRowsRead((queries) => pullSignalPage(queries, batch))).toBe(1);
    });
  },
);
