import { grantPlan } from '@steady/dev/billing/grant-plan';
import { seedHistory } from '@steady/dev/demo/seed-history';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { HAS_POSTGRES, queryDatabase } from '@steady/dev/testing/test-backend';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { PERMISSIONS } from '@steady/domain/access/permissions';
import { ENTITY_NAMES } from '@steady/domain/entities/registry';
import { EXPORT_POLICY } from '@steady/server/accounts/export-policy';
import { accountsTable, sessionsTable } from '@steady/server/accounts/tables';
import { describe, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
const ANONYMOUS_TABLES = ['deleted_accounts', 'rate_limits'];
const PERSON_COLUMN =
  /^(owner|person|account|recipient|caregiver|author|actor|receiver|member|guardian|profile)_id$/;

const queryRows = (sql) => queryDatabase(server.databaseUrl, sql);
const deleteAccount = (account) => account.callApi('deleteAccount', account.credentials);

/** Partitions are reached through `records`. */
async function listTableNames() {
  const rows = await queryRows(`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p')
      and not relispartition and relname not like 'kysely%'`);
  return rows.map(({ relname }) => relname).sort();
}

function listPersonColumns() {
  return server.context.tables.flatMap(({ name, personColumns }) =>
    personColumns.map((column) => `${name}.${column}`),
  );
}

async function listTablesContaining(text) {
  const queries = (await listTableNames()).map(
    (name) => `select '${name}' as name from ${name} as row where row::text like '%${text}%'`,
  );
  return (await queryRows(queries.join(' union '))).map(({ name }) => name);
}

describe.runIf(HAS_POSTGRES)('PostgreSQL catalog', () => {
  test('export has a rule for every table', async () => {
    expect(Object.keys(EXPORT_POLICY).sort()).toEqual(await listTableNames());
  });

  test('deletion reaches every table that identifies someone', async () => {
    const reached = server.context.tables
      .filter(({ personColumns }) => personColumns.length > 0)
      .map(({ name }) => name);
    expect([...reached, ...ANONYMOUS_TABLES].sort()).toEqual(await listTableNames());
  });

  test('deletion reaches every column that holds a person id', async () => {
    const tableNames = await listTableNames();
    const columns = await queryRows(
      'select table_name, column_name from information_schema.columns',
    );
    const expected = columns
      .filter((row) => tableNames.includes(row.table_name) && PERSON_COLUMN.test(row.column_name))
      .map((row) => `${row.table_name}.${row.column_name.replace('_id', 'Id')}`);
    expect(listPersonColumns()).toEqual(expect.arrayContaining(expected));
  });

  test('an index starts with each column that deletion filters by', async () => {
    const rows = await queryRows(`
      select indrelid::regclass::text as table_name, attname as column_name
      from pg_index join pg_attribute on attrelid = indrelid and attnum = indkey[0]
      where indpred is null`);
    const indexed = rows.map((row) => `${row.table_name}.${row.column_name.replace('_id', 'Id')}`);
    expect(listPersonColumns().filter((column) => !indexed.includes(column))).toEqual([]);
  });

  test('each entity has a table of its own', async () => {
    const rows = await queryRows(
      "select pg_get_expr(relpartbound, oid) as bound from pg_class where relispartition and relkind = 'r'",
    );
    expect(rows.map(({ bound }) => bound.split("'")[1]).sort()).toEqual(ENTITY_NAMES.toSorted());
  });

  test("no row holds a deleted account's id or address", async () => {
    const [account, caregiver] = [await createTestAccount(server), await createTestAccount(server)];
    const ownerId = account.id;
    await seedHistory(server.context, ownerId, { dayCount: 3, seed: 1 });
    await grantPlan(server.context, ownerId, 'premium');
    const link = await insertCareLink(server, account, caregiver, [...PERMISSIONS]);
    await caregiver.callApi('readRecords', { ownerId, entity: 'routine', range: {} });
    await caregiver.callApi('sendNote', { linkId: link.id, id: 'note', text: 'Hello' });
    await account.callApi('sendAlert', {
      ownerId,
      id: 'alert',
      need: null,
      pressedAt: server.clock.now(),
    });
    await account.callApi('requestEmailVerification', {});
    await server.drainJobs();
    expect((await listTablesContaining(ownerId)).length).toBeGreaterThan(10);

    await deleteAccount(account);

    expect([
      ...(await listTablesContaining(ownerId)),
      ...(await listTablesContaining(account.email)),
    ]).toEqual([]);
  });
});

describe('account deletion', () => {
  test('it needs the password', async () => {
    const account = await createTestAccount(server);
    await expect(account.callApi('deleteAccount', { password: 'wrong' })).rejects.toMatchObject({
      code: 'wrongPassword',
    });
  });

  test('another device erases its copy on contact', async () => {
    const account = await createTestAccount(server, { displayName: 'Robin' });
    const tablet = await signInTestClient(server, account);
    await deleteAccount(account);
    await tablet.sync.syncNow();
    await expect.poll(() => tablet.manager.state.get().session).toBeNull();
    expect(tablet.device.databases.files.get('account-0').serialize().includes('Robin')).toBe(
      false,
    );
  });

  test('a device keeps its copy if the account is only missing from a restored backup', async () => {
    const account = await createTestAccount(server);
    const tablet = await signInTestClient(server, account);
    await server.store.remove(accountsTable, { id: account.id });
    await server.store.remove(sessionsTable, { accountId: account.id });
    expect(await tablet.sync.syncNow()).toBe('sessionExpired');
  });
});
