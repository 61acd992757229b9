import { HAS_POSTGRES, openTestBackend } from '@steady/dev/testing/test-backend';
import { careLinksTable } from '@steady/server/access/care-links-table';
import { rateLimitsTable as table } from '@steady/server/accounts/tables';
import { recordsTable } from '@steady/server/records/tables';
import { removeInBatches } from '@steady/server/store/remove-in-batches';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

const buildRow = (key, attemptCount) => ({ key, attemptCount, expiresAt: 2 ** 42 });

for (const name of ['in-memory', 'PostgreSQL']) {
  describe.runIf(name === 'in-memory' || HAS_POSTGRES)(`${name} store`, () => {
    let backend;
    let store;
    const findKeys = async (filter, options) =>
      (await store.find(table, filter, { orderBy: 'key', ...options })).map(({ key }) => key);

    beforeAll(async () => {
      backend = await openTestBackend(name === 'PostgreSQL');
      ({ store } = backend);
    });
    afterAll(() => backend.close());
    beforeEach(async () => {
      await store.remove(table, {});
      await store.put(table, [buildRow('a', 1), buildRow('b', 2), buildRow('c', 3)]);
    });

    test.each([
      [{ key: 'b' }, ['b']],
      [{ key: { in: ['a', 'c', 'z'] } }, ['a', 'c']],
      [{ key: { in: [] } }, []],
      [{ attemptCount: { gt: 1, lte: 2 } }, ['b']],
      [{ attemptCount: { gte: 2, lt: undefined } }, ['b', 'c']],
    ])('filters by %j', async (filter, expected) => {
      expect(await findKeys(filter)).toEqual(expected);
    });

    test.each([
      [
        ['a', 'c'],
        ['a', 'c'],
      ],
      [['a', 'a'], ['a']],
      [['aa', 'z'], []],
      [[], []],
    ])('findByKeys with keys %j finds %j', async (keyValues, expected) => {
      const keys = keyValues.map((key) => ({ key }));
      const rows = await store.transaction([], ({ findByKeys }) => findByKeys(table, keys));
      expect(rows.map(({ key }) => key).sort()).toEqual(expected);
    });

    test('findByKeys matches every column of the primary key', async () => {
      const stamp = { version: 1, sortKey: '', updatedAt: 0, updatedBy: 'a', deviceId: 'a' };
      const buildRecord = (ownerId, entity, id) => ({ ownerId, entity, id, data: null, ...stamp });
      const expected = [buildRecord('x', 'card', 'a'), buildRecord('x', 'routine', 'b')];
      const others = [buildRecord('y', 'card', 'a'), buildRecord('x', 'card', 'b')];
      await store.put(recordsTable, [...expected, ...others]);
      const rows = await store.transaction([], ({ findByKeys }) =>
        findByKeys(recordsTable, expected),
      );
      await store.remove(recordsTable, { ownerId: { in: ['x', 'y'] } });
      expect(new Set(rows)).toEqual(new Set(expected));
    });

    test('insert adds a row', async () => {
      await store.insert(table, [buildRow('d', 4)]);
      expect(await store.find(table, { key: 'd' })).toEqual([buildRow('d', 4)]);
    });

    test.each(['', 'NULL', ' {a, b} ', 'a\nb\t\u0001', '"\\', 'Sí 🙂'])(
      'insert keeps the text %j',
      async (key) => {
        await store.insert(table, [buildRow(key, 4)]);
        expect(await findKeys({ attemptCount: 4 })).toEqual([key]);
      },
    );

    test('insert refuses an existing key', async () => {
      await expect(store.insert(table, [buildRow('a', 4)])).rejects.toThrow('duplicate key');
    });

    test('refuses an undefined filter value', async () => {
      await expect(findKeys({ key: undefined })).rejects.toThrow('undefined');
    });

    test('orders before it limits', async () => {
      expect(await findKeys({}, { order: 'desc', limit: 2 })).toEqual(['c', 'b']);
    });

    test('put replaces by primary key', async () => {
      await store.put(table, [buildRow('a', 9)]);
      expect(await store.find(table, { key: 'a' })).toEqual([buildRow('a', 9)]);
    });

    test('put keeps every column type, with nulls in some rows or in all', async () => {
      const buildLink = (id, locationGrantedAt) => ({
        id,
        caregiverId: 'NULL',
        recipientId: `{"${id}", \\}`,
        status: 'active',
        permissions: ['health', 'location'],
        isGuardian: false,
        locationGrantedAt,
        createdAt: Number.MAX_SAFE_INTEGER,
        updatedAt: 0,
      });
      const links = [buildLink('a', null), buildLink('b', 7), buildLink('c', null)];
      await store.put(careLinksTable, links.slice(0, 2));
      await store.put(careLinksTable, links.slice(2));
      expect(await store.find(careLinksTable, {}, { orderBy: 'id' })).toEqual(links);
    });

    test('containsText searches the text of a JSON column', async () => {
      const stamp = { version: 1, sortKey: '', updatedAt: 0, updatedBy: 'a', deviceId: 'a' };
      const buildRecord = (id, data) => ({ ownerId: 'text', entity: 'card', id, data, ...stamp });
      await store.put(recordsTable, [
        buildRecord('match', { groupId: 'food', text: '\u0000' }),
        buildRecord('other', { groupId: 'food2' }),
        buildRecord('tombstone', null),
      ]);
      const rows = await store.find(recordsTable, { data: { containsText: '"groupId":"food"' } });
      await store.remove(recordsTable, { ownerId: 'text' });
      expect(rows.map(({ id }) => id)).toEqual(['match']);
    });

    test('findGroups serializes the rows of each group', async () => {
      const stamp = { version: 1, sortKey: '', updatedAt: 2 ** 42, updatedBy: 'a', deviceId: 'a' };
      const buildRecord = (entity, id, data) => ({ ownerId: 'a', entity, id, data, ...stamp });
      const data = { text: 'Sí "\\ \0 \ud800' };
      await store.put(recordsTable, [
        buildRecord('card', 'a', data),
        buildRecord('card', 'b', data),
        buildRecord('routine', 'c', null),
      ]);
      const options = { groupColumns: ['entity'], tupleColumns: ['data', 'updatedAt'] };
      const groups = await store.findGroups(recordsTable, { ownerId: 'a' }, options);
      expect(
        new Set(groups.map((group) => ({ ...group, tuples: JSON.parse(group.tuples) }))),
      ).toEqual(
        new Set([
          { entity: 'card', rowCount: 2, tuples: Array(2).fill([data, 2 ** 42]) },
          { entity: 'routine', rowCount: 1, tuples: [[null, 2 ** 42]] },
        ]),
      );
    });

    test('the limit of findGroups counts rows', async () => {
      const options = { groupColumns: ['key'], tupleColumns: ['key'], limit: 2 };
      expect(await store.findGroups(table, {}, options)).toHaveLength(2);
    });

    test('statements that start together run in order', async () => {
      const [, rows] = await store.transaction([], ({ put, find }) =>
        Promise.all([put(table, [buildRow('d', 4)]), find(table, { key: 'd' })]),
      );
      expect(rows).toEqual([buildRow('d', 4)]);
    });

    test('a write that outlives its transaction changes nothing', async () => {
      const ended = await store.transaction([], async (transaction) => transaction);
      await ended.remove(table, {}).catch(() => undefined);
      expect(await findKeys({})).toEqual(['a', 'b', 'c']);
    });

    test.runIf(name === 'PostgreSQL')(
      'a caught statement error still fails the transaction',
      async () => {
        const failing = store.transaction([], ({ put }) =>
          put(table, [buildRow('d', null)]).catch(() => undefined),
        );
        await expect(failing).rejects.toThrow('not-null');
      },
    );

    test('a removal of several batches stops at its cutoff', async () => {
      const rows = Array.from({ length: 5002 }, (_, index) => buildRow(`old-${index}`, -index));
      await store.put(table, rows);
      await removeInBatches(store, table, 'attemptCount', 2);
      expect(await findKeys({})).toEqual(['b', 'c']);
    });

    test('update creates no row', async () => {
      await store.update(table, { key: 'z' }, { attemptCount: 9 });
      expect(await findKeys({ attemptCount: 9 })).toEqual([]);
    });

    test('a failed transaction changes nothing', async () => {
      const failing = store.transaction([], async (transaction) => {
        await transaction.remove(table, { key: 'a' });
        throw new Error('expected');
      });
      await expect(failing).rejects.toThrow('expected');
      expect(await findKeys({})).toEqual(['a', 'b', 'c']);
    });

    test('transactions that share a lock key lose no update', async () => {
      const incrementCount = () =>
        store.transaction(['counter'], async (transaction) => {
          const [row] = await transaction.find(table, { key: 'a' });
          await transaction.put(table, [buildRow('a', row.attemptCount + 1)]);
        });
      await Promise.all(Array.from({ length: 30 }, incrementCount));
      expect(await findKeys({ attemptCount: 31 })).toEqual(['a']);
    });

    test('only a committed transaction sends its signal', async () => {
      const accountIds = [];
      const unsubscribe = await store.subscribe({ onSignal: (id) => accountIds.push(id) });
      const failing = store.transaction([], async (transaction) => {
        await transaction.notify(['rolled-back'], { topic: 'account' });
        throw new Error('expected');
      });
      await failing.catch(() => undefined);
      await store.transaction([], ({ notify }) => notify(['committed'], { topic: 'account' }));

      await vi.waitFor(() => expect(accountIds).toEqual(['committed']), 10_000);
      await unsubscribe();
    });
  });
}
