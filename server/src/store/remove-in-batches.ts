import type { Filter, Queries, Table } from './store';

const BATCH_SIZE = 5000;

/**
 * Removes the rows of `filter` whose indexed `column` is below `cutoff`, oldest first. One statement
 * for a large backlog would exceed the statement timeout on every run, and so never complete.
 */
export async function removeInBatches<Row, Column extends keyof Row & string>(
  queries: Queries,
  table: Table<Row>,
  column: Column,
  cutoff: Row[Column],
  filter: NoInfer<Filter<Row>> = {},
): Promise<void> {
  const expiredFilter = { ...filter, [column]: { lt: cutoff } };
  for (;;) {
    const rows = await queries.find(table, expiredFilter, { orderBy: column, limit: BATCH_SIZE });
    const lastRow = rows[BATCH_SIZE - 1];
    if (!lastRow) return queries.remove(table, expiredFilter);
    await queries.remove(table, { ...filter, [column]: { lte: lastRow[column] } });
  }
}
