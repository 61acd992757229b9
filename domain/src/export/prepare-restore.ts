import { getEntity, isEntityName } from '../entities/registry';
import { computeSortKey } from '../records/range';
import type { SyncRecord } from '../records/record';
import { mapPausably, type Pausable } from '../time/pausable';
import type { ExportedPerson } from './export-document';

export interface RestorePlan {
  records: SyncRecord[];
  imageIds: Set<string>;
  /** Records that are damaged, or of a kind that only a newer version defines. */
  skippedCount: number;
}

/**
 * Restored records keep their ids and stamps. So restoring twice adds nothing, and whatever was
 * edited or deleted after the export stays as it is now.
 */
export function* prepareRestore(
  person: ExportedPerson,
  ownerId: string,
  now: number,
): Pausable<RestorePlan> {
  const imageIds = new Set<string>();
  const results = yield* mapPausably(person.records, (record): SyncRecord | null => {
    const { entity } = record;
    if (!isEntityName(entity)) return null;
    const { success, data } = getEntity(entity).schema.safeParse(record.data);
    if (!success) return null;
    for (const imageId of getEntity(entity).getImageIds?.(data) ?? []) imageIds.add(imageId);

    // A new account's own preferences are always newer, yet they are only the defaults.
    const replacesDefaults = entity === 'preferences' && person.id !== ownerId;
    return {
      ...record,
      data,
      sortKey: computeSortKey(entity, data),
      updatedAt: replacesDefaults ? now : record.updatedAt,
      updatedBy: record.updatedBy === person.id ? ownerId : record.updatedBy,
    };
  });
  const records = results.filter((record) => record !== null);
  return { records, imageIds, skippedCount: results.length - records.length };
}
