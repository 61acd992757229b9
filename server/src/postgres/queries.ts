import pg from 'pg';
import { listConditions } from '../store/conditions';
import type { FindOptions, Queries, RowGroup } from '../store/store';
import { memoizeText } from './memoize';
import type { RunStatement, Statement } from './statements';

type Row = Record<string, unknown>;

const SQL_OPERATORS = { eq: '=', gt: '>', gte: '>=', lt: '<', lte: '<=' } as const;

export const quoteName = memoizeText((name) =>
  pg.escapeIdentifier(name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)),
);

/** Appends `value` to `values`, and returns its placeholder. */
function bindValue(values: unknown[], value: unknown): string {
  return `$${values.push(value)}`;
}

/** A type that PostgreSQL casts to the column's own on assignment. */
function getSqlType(value: unknown): string {
  if (typeof value === 'string') return 'text';
  if (typeof value === 'number') return 'float8';
  if (typeof value === 'boolean') return 'boolean';
  return value instanceof Uint8Array ? 'bytea' : 'json';
}

/** Arrays and objects go to JSON columns; node-postgres would write an array as a SQL array. */
function encodeValue(value: unknown = null): unknown {
  return value !== null && getSqlType(value) === 'json' ? JSON.stringify(value) : value;
}

export function addFilter(
  command: string,
  filter: object,
  values: unknown[] = [],
): Statement & { values: unknown[] } {
  const conditions = listConditions(filter);
  const clauses = conditions.map(({ column, operator, value }) => {
    if (operator === 'in') return `${quoteName(column)} = any(${bindValue(values, value)})`;
    if (operator === 'containsText') {
      return `strpos(${quoteName(column)}::text, ${bindValue(values, value)}) > 0`;
    }
    if (value === null) return `${quoteName(column)} is null`;
    return `${quoteName(column)} ${SQL_OPERATORS[operator]} ${bindValue(values, value)}`;
  });
  return {
    text: `${command} where ${clauses.join(' and ') || 'true'}`,
    values,
    // A generic plan assumes a short list, and compares each row with every item.
    needsCustomPlan: conditions.some(({ operator }) => operator === 'in'),
  };
}

/**
 * node-postgres escapes an array slowly. JSON and SQL arrays escape only quotes and backslashes
 * alike, which is enough for JSON text and for text with no escape.
 */
export function encodeArray(cells: unknown[], sqlType: string): unknown {
  if (sqlType !== 'json' && sqlType !== 'text') return cells;
  const elements = JSON.stringify(cells).slice(1, -1);
  return sqlType === 'text' && elements.includes('\\') ? cells : `{${elements}}`;
}

/** Binds one array for each column, so the statement is the same for any number of rows. */
function buildInsert(tableName: string, rows: Row[]): Statement {
  const columns = Object.keys(rows[0] ?? {});
  const values: unknown[] = [];
  const sources = columns.map((column) => {
    const sample = rows.find((row) => (row[column] ?? null) !== null);
    if (!sample) return 'null';
    const cells = rows.map((row) => encodeValue(row[column]));
    const type = getSqlType(sample[column]);
    return `unnest(${bindValue(values, encodeArray(cells, type))}::${type}[])`;
  });
  const target = `${quoteName(tableName)} (${columns.map(quoteName).join()})`;
  return { text: `insert into ${target} select ${sources.join()}`, values };
}

function buildUpsert(tableName: string, primaryKey: readonly string[], rows: Row[]): Statement {
  const insert = buildInsert(tableName, rows);
  const names = Object.keys(rows[0] ?? {}).map(quoteName);
  const text = `${insert.text}
    on conflict (${primaryKey.map(quoteName).join()})
    do update set ${names.map((name) => `${name} = excluded.${name}`).join()}`;
  return { ...insert, text };
}

function buildSelect<TableRow>(
  tableName: string,
  filter: object,
  { orderBy, order, limit }: FindOptions<TableRow> = {},
): Statement {
  const statement = addFilter(`select * from ${quoteName(tableName)}`, filter);
  const direction = order === 'desc' ? 'desc' : 'asc';
  if (orderBy) statement.text += ` order by ${quoteName(orderBy)} ${direction}`;
  if (limit !== undefined) statement.text += ` limit ${bindValue(statement.values, limit)}`;
  return statement;
}

export function createQueries(run: RunStatement): Queries {
  return {
    async find(table, filter, options) {
      const rows = await run(buildSelect(table.name, filter, options));
      return rows as NonNullable<typeof table.rowType>[];
    },

    async findGroups(table, filter, { groupColumns, tupleColumns, limit }) {
      const select = buildSelect(table.name, filter, { limit });
      const groupNames = groupColumns.map(quoteName).join();
      const text = `
        select ${groupNames}, count(*) as row_count,
          json_agg(json_build_array(${tupleColumns.map(quoteName).join()}))::text as tuples
        from (${select.text}) as found group by ${groupNames}`;
      const groups = await run({ ...select, text });
      return groups as RowGroup<NonNullable<typeof table.rowType>, (typeof groupColumns)[number]>[];
    },

    async insert(table, rows) {
      if (rows.length > 0) await run(buildInsert(table.name, rows as Row[]));
    },

    async put(table, rows) {
      if (rows.length > 0) await run(buildUpsert(table.name, table.primaryKey, rows as Row[]));
    },

    async update(table, filter, patch) {
      const values: unknown[] = [];
      const assignments = Object.entries(patch)
        .filter(([, value]) => value !== undefined)
        .map(
          ([column, value]) => `${quoteName(column)} = ${bindValue(values, encodeValue(value))}`,
        );
      await run(
        addFilter(`update ${quoteName(table.name)} set ${assignments.join()}`, filter, values),
      );
    },

    async remove(table, filter) {
      await run(addFilter(`delete from ${quoteName(table.name)}`, filter));
    },
  };
}
