import { sql, type ExpressionBuilder, type Kysely } from 'kysely';
import { listConditions } from '../store/conditions';
import type { Queries } from '../store/store';

/** Row types come from `Table`, so Kysely's own schema is left open. */
export type OpenSchema = Record<string, Record<string, unknown>>;

const SQL_OPERATORS = { eq: '=', gt: '>', gte: '>=', lt: '<', lte: '<=' } as const;
/** Keeps an insert under PostgreSQL's 65,535 parameters. */
const MAX_ROWS_PER_INSERT = 2000;

function buildWhere(filter: object) {
  return (builder: ExpressionBuilder<OpenSchema, string>) =>
    builder.and(
      listConditions(filter).map(({ column, operator, value }) => {
        if (operator === 'in') return sql<boolean>`${sql.ref(column)} = any(${value})`;
        return builder(column, value === null ? 'is' : SQL_OPERATORS[operator], value);
      }),
    );
}

/** Arrays and objects go to JSON columns; node-postgres would write an array as a SQL array. */
function encodeRow(row: unknown): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(row as Record<string, unknown>).map(([column, value]) => {
      const isJson = typeof value === 'object' && value !== null && !(value instanceof Uint8Array);
      return [column, isJson ? JSON.stringify(value) : value];
    }),
  );
}

export function createQueries(database: Kysely<OpenSchema>): Queries {
  return {
    async find(table, filter, { orderBy, order = 'asc', limit } = {}) {
      let query = database.selectFrom(table.name).selectAll().where(buildWhere(filter));
      if (orderBy) query = query.orderBy(sql.ref(orderBy), order);
      if (limit !== undefined) query = query.limit(limit);
      return (await query.execute()) as NonNullable<typeof table.rowType>[];
    },

    async put(table, rows) {
      const columns = Object.keys(rows[0] ?? {});
      const replacement = Object.fromEntries(
        columns.map((column) => [column, sql.ref(`excluded.${column}`)]),
      );
      for (let index = 0; index < rows.length; index += MAX_ROWS_PER_INSERT) {
        await database
          .insertInto(table.name)
          .values(rows.slice(index, index + MAX_ROWS_PER_INSERT).map(encodeRow))
          .onConflict((conflict) => conflict.columns(table.primaryKey).doUpdateSet(replacement))
          .execute();
      }
    },

    async update(table, filter, patch) {
      await database
        .updateTable(table.name)
        .set(encodeRow(patch))
        .where(buildWhere(filter))
        .execute();
    },

    async remove(table, filter) {
      await database.deleteFrom(table.name).where(buildWhere(filter)).execute();
    },
  };
}
