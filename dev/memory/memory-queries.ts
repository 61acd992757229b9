import { groupBy } from '@steady/domain/group-by';
import { listConditions, type Condition } from '@steady/server/store/conditions';
import type { Queries, Table, Transaction } from '@steady/server/store/store';

/** Rows by table name, then by primary key. In a transaction's overlay, null marks a removal. */
export type TableRows = Map<string, Map<string, object | null>>;

export function getRows(tables: TableRows, name: string): Map<string, object | null> {
  const rows = tables.get(name) ?? new Map<string, object | null>();
  tables.set(name, rows);
  return rows;
}

function meetsCondition(row: object, { column, operator, value }: Condition): boolean {
  const actual = (row as Record<string, string | number | null>)[column] ?? null;
  if (operator === 'eq') return actual === value;
  // As in SQL, null compares with nothing.
  if (actual === null) return false;
  if (operator === 'in') return (value as unknown[]).includes(actual);
  if (operator === 'containsText') return JSON.stringify(actual).includes(value as string);
  const bound = value as string | number;
  return { gt: actual > bound, gte: actual >= bound, lt: actual < bound, lte: actual <= bound }[
    operator
  ];
}

function getRowKey<Row>(table: Table<Row>, row: Partial<Row>): string {
  return JSON.stringify(table.primaryKey.map((column) => row[column]));
}

/** Reads `committed` through `overlay`, and writes to `overlay` alone. */
export function createMemoryQueries(
  committed: TableRows,
  overlay: TableRows,
): Queries & Pick<Transaction, 'findByKeys'> {
  function selectRows<Row>(table: Table<Row>, filter: object): Row[] {
    const conditions = listConditions(filter);
    const changed = getRows(overlay, table.name);
    const unchanged = [...getRows(committed, table.name)].filter(([key]) => !changed.has(key));
    return [...unchanged, ...changed]
      .map(([, row]) => row)
      .filter(
        (row) => row && conditions.every((condition) => meetsCondition(row, condition)),
      ) as Row[];
  }

  function writeRows<Row>(
    table: Table<Row>,
    rows: readonly Row[],
    getValue: (row: Row) => unknown,
  ) {
    for (const row of rows) {
      getRows(overlay, table.name).set(
        getRowKey(table, row),
        structuredClone(getValue(row)) as object | null,
      );
    }
    return Promise.resolve();
  }

  function getRow<Row>(table: Table<Row>, key: string) {
    const changed = getRows(overlay, table.name);
    const rows = changed.has(key) ? changed : getRows(committed, table.name);
    return rows.get(key) as Row | null | undefined;
  }

  const find: Queries['find'] = (table, filter, { orderBy, order, limit } = {}) => {
    const rows = selectRows(table, filter);
    if (orderBy)
      rows.sort((a, b) => Number(a[orderBy] > b[orderBy]) - Number(a[orderBy] < b[orderBy]));
    if (order === 'desc') rows.reverse();
    return Promise.resolve(structuredClone(rows.slice(0, limit)));
  };

  return {
    find,
    findByKeys(table, keys) {
      const rowKeys = new Set(keys.map((key) => getRowKey(table, key)));
      const rows = [...rowKeys].flatMap((rowKey) => getRow(table, rowKey) ?? []);
      return Promise.resolve(structuredClone(rows));
    },
    async findGroups(table, filter, { groupColumns, tupleColumns, limit }) {
      const found = await find(table, filter, { limit });
      const groups = groupBy(found, (row) => JSON.stringify(row, [...groupColumns]));
      return [...groups].map(([groupJson, rows]) => ({
        ...(JSON.parse(groupJson) as (typeof rows)[number]),
        rowCount: rows.length,
        tuples: JSON.stringify(rows.map((row) => tupleColumns.map((column) => row[column]))),
      }));
    },
    insert: (table, rows) =>
      rows.some((row) => getRow(table, getRowKey(table, row)))
        ? Promise.reject(new Error(`duplicate key in table ${table.name}`))
        : writeRows(table, rows, (row) => row),
    put: (table, rows) => writeRows(table, rows, (row) => row),
    update: (table, filter, patch) =>
      writeRows(table, selectRows(table, filter), (row) => ({ ...row, ...patch })),
    remove: (table, filter) => writeRows(table, selectRows(table, filter), () => null),
  };
}
