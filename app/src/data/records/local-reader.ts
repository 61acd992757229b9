import type { EntityName } from '@steady/domain/entities/registry';
import { MIN_LIVE_SORT_KEY, type RecordRange } from '@steady/domain/records/range';
import type { RecordReader } from '@steady/domain/records/reader';
import { parseRecord, type RecordOf } from '@steady/domain/records/record';
import { mapPausably, runInSlices } from '@steady/domain/time/pausable';
import type { Database } from '../database/database';
import { decodeRow, selectRows, selectRowsByKey, type RecordRow } from './record-rows';
import { isUnreadableRow } from './unreadable-records';

const ABOVE_EVERY_SORT_KEY = '~';
const NO_LIMIT = -1;

/** A row whose JSON is damaged passes, so that it is still reported. */
function buildFilter(hint: RecordRange['filterHint']) {
  if (!hint) return { condition: 'true', parameters: [] };
  const { field, value } = hint;
  const comparison = value === undefined ? 'IS NOT NULL' : '= ?';
  return {
    condition: `iif(json_valid(data), data ->> ? ${comparison}, true)`,
    parameters: value === undefined ? [field] : [field, value],
  };
}

/** Reads one owner's records from SQLite. A row that cannot be parsed is left out. */
export function createLocalReader(
  database: Database,
  ownerId: string,
  onUnreadableRow: (row: RecordRow) => void,
): RecordReader {
  function parseRow<Name extends EntityName>(row: RecordRow): RecordOf<Name> | null {
    const record = decodeRow(row);
    const parsed = record && parseRecord<Name>(record);
    if (!parsed && isUnreadableRow(row)) onUnreadableRow(row);
    return parsed;
  }

  return {
    async list(entity, { from = MIN_LIVE_SORT_KEY, before, order, limit, filterHint } = {}) {
      const filter = buildFilter(filterHint);
      const rows = await selectRows(
        database.execute,
        `WHERE owner_id = ? AND entity = ? AND sort_key >= ? AND sort_key < ? AND ${filter.condition}
           ORDER BY sort_key ${order === 'desc' ? 'DESC' : 'ASC'} LIMIT ?`,
        [
          ownerId,
          entity,
          from,
          before ?? ABOVE_EVERY_SORT_KEY,
          ...filter.parameters,
          limit ?? NO_LIMIT,
        ],
      );
      const records = await runInSlices(mapPausably(rows, parseRow<typeof entity>));
      return records.filter((record) => record !== null);
    },
    async get(entity, id) {
      const [row] = await selectRowsByKey(database.execute, ownerId, [{ entity, id }]);
      return row ? parseRow<typeof entity>(row) : null;
    },
  };
}
