import type { EntityName } from '@steady/domain/entities/registry';
import { MIN_LIVE_SORT_KEY, type RecordRange } from '@steady/domain/records/range';
import type { RecordReader } from '@steady/domain/records/reader';
import { parseRecord, type RecordOf } from '@steady/domain/records/record';
import { splitIntoBatches } from '@steady/domain/split-into-batches';
import { mapPausably, runInSlices } from '@steady/domain/time/pausable';
import type { Database } from '../database/database';
import { decodeRow, selectRows, selectRowsByKey, type RecordRow } from './record-rows';
import { isUnreadableRow } from './unreadable-records';

const ABOVE_EVERY_SORT_KEY = '~';
const NO_LIMIT = -1;
const ROWS_PER_BATCH = 500;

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
  function parseRows<Name extends EntityName>(rows: RecordRow[]): RecordOf<Name>[] {
    return rows.flatMap((row) => {
      const record = decodeRow(row);
      const parsed = record && parseRecord<Name>(record);
      if (!parsed && isUnreadableRow(row)) onUnreadableRow(row);
      return parsed ?? [];
    });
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
      const batches = splitIntoBatches(rows, ROWS_PER_BATCH);
      return (await runInSlices(mapPausably(batches, parseRows<typeof entity>))).flat();
    },
    async get(entity, id) {
      const rows = await selectRowsByKey(database.execute, ownerId, [{ entity, id }]);
      return parseRows<typeof entity>(rows)[0] ?? null;
    },
  };
}
