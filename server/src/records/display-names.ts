import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { parseRecord } from '@steady/domain/records/record';
import type { Queries } from '../store/store';
import { recordsTable } from './tables';

/** Loads the names of `personIds` in one query. The result gives '' for any other id. */
export async function loadDisplayNames(
  queries: Queries,
  personIds: string[],
): Promise<(personId: string) => string> {
  const rows = await queries.find(recordsTable, {
    ownerId: { in: personIds },
    entity: 'preferences',
    id: SINGLETON_ID,
  });
  const names = new Map(
    rows.map((row) => [row.ownerId, parseRecord<'preferences'>(row)?.displayName]),
  );
  return (personId) => names.get(personId) ?? '';
}
