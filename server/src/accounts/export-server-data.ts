import { listManagedProfileIds } from '../access/managed-profiles';
import type { Handler } from '../api/handler';
import { EXPORT_POLICY } from './export-policy';

type Row = Record<string, unknown>;

export const exportServerData: Handler<'exportServerData'> = async (
  _input,
  { store, tables, accountId },
) => {
  const personIds = [accountId, ...(await listManagedProfileIds(store, accountId))];
  const rowsByTable: Record<string, Row[]> = {};

  for (const table of tables) {
    const rule = EXPORT_POLICY[table.name];
    if (typeof rule !== 'object') continue;
    const rowsByKey = new Map<string, Row>();
    for (const column of rule.matchColumns) {
      for (const row of await store.find<Row>(table, { [column]: { in: personIds } })) {
        const omitted = [rule.omitColumns, rule.listPrivateColumns?.(row, personIds)].flat();
        const columns = Object.entries(row).filter(([name]) => !omitted.includes(name));
        rowsByKey.set(
          JSON.stringify(table.primaryKey.map((name) => row[name])),
          Object.fromEntries(columns),
        );
      }
    }
    rowsByTable[table.name] = [...rowsByKey.values()];
  }
  return rowsByTable;
};
