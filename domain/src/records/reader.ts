import type { EntityName } from '../entities/registry';
import type { RecordRange } from './range';
import type { RecordOf } from './record';

/** One person's live records, whether they are in SQLite, in PostgreSQL or behind the API. */
export interface RecordReader {
  list: <Name extends EntityName>(entity: Name, range?: RecordRange) => Promise<RecordOf<Name>[]>;
  get: <Name extends EntityName>(entity: Name, id: string) => Promise<RecordOf<Name> | null>;
}
