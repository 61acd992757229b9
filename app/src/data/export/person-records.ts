import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { ExportedPerson } from '@steady/domain/export/export-document';
import { prepareRestore } from '@steady/domain/export/prepare-restore';
import type { ImageFile } from '@steady/domain/images/image-data';
import { loadReferencedImageIds } from '@steady/domain/images/image-references';
import { splitIntoBatches } from '@steady/domain/split-into-batches';
import { runInSlices } from '@steady/domain/time/pausable';
import type { Execute } from '../database/database';
import { buildUpserts, decodeRow, selectRows } from '../records/record-rows';
import type { Workspace } from '../session/workspace';

const RECORDS_PER_STATEMENT = 2000;

/** Reads in pages, because decoding one large result would block the screen. */
async function selectLiveRecords(
  execute: Execute,
  ownerId: string,
): Promise<ExportedPerson['records']> {
  const records: ExportedPerson['records'] = [];
  let lastKey = ['', '', ''];
  for (;;) {
    const rows = await selectRows(
      execute,
      `WHERE owner_id = ? AND (entity, sort_key, id) > (?, ?, ?) AND data IS NOT NULL
       ORDER BY entity, sort_key, id LIMIT ?`,
      [ownerId, ...lastKey, RECORDS_PER_STATEMENT],
    );
    for (const record of rows.flatMap((row) => decodeRow(row) ?? [])) {
      const { entity, id, data, updatedAt, updatedBy, deviceId } = record;
      records.push({ entity, id, data, updatedAt, updatedBy, deviceId });
    }
    const lastRow = rows.at(-1);
    if (!lastRow) return records;
    lastKey = [lastRow.entity, lastRow.sortKey, lastRow.id];
  }
}

/** Every live record on this device, sent or not, including kinds that this version does not define. */
export async function collectPerson(
  { database, records }: Workspace,
  id: string,
): Promise<ExportedPerson> {
  const preferences = await records.createReader(id).get('preferences', SINGLETON_ID);
  return {
    id,
    name: preferences?.displayName ?? '',
    records: await database.transaction((execute) => selectLiveRecords(execute, id)),
  };
}

export async function collectImages(
  { records, images, listOwnerIds }: Workspace,
  ownerIds = listOwnerIds(),
): Promise<Map<string, ImageFile>> {
  const files = new Map<string, ImageFile>();
  for (const ownerId of ownerIds) {
    for (const imageId of await loadReferencedImageIds(records.createReader(ownerId))) {
      const file = await images.readImageFile(imageId);
      if (file) files.set(imageId, file);
    }
  }
  return files;
}

/** Adds `person`'s records to `ownerId`'s, all or none. Resolves to the number of unreadable ones. */
export async function restorePerson(
  { database, records, images, serverClock }: Workspace,
  ownerId: string,
  person: ExportedPerson,
  imageFiles: Map<string, { bytes: Uint8Array }>,
): Promise<number> {
  const plan = await runInSlices(prepareRestore(person, ownerId, serverClock.now()));
  for (const imageId of plan.imageIds) {
    const file = imageFiles.get(imageId);
    if (file) await images.restoreImageFile(imageId, file.bytes);
  }
  await database.transaction(async (execute) => {
    for (const batch of splitIntoBatches(plan.records, RECORDS_PER_STATEMENT)) {
      for (const upsert of buildUpserts(ownerId, batch, 'pending')) await execute(...upsert);
    }
  });
  records.announceChange(ownerId, plan.records, 'edit');
  return plan.skippedCount;
}
