import { DAY_MS } from '@steady/domain/time/clock';
import type { Database } from '../database/database';
import { createEmitter } from '../observable';

/** Leaves time to undo a deletion. */
const PURGE_DELAY_MS = DAY_MS;

export type LocalImages = ReturnType<typeof createLocalImages>;

/** Images in the account's database, which encrypts them and erases them at sign-out. */
export function createLocalImages({ execute }: Database) {
  const { emit, subscribe } = createEmitter<string>();

  async function selectIds(condition: string): Promise<Set<string>> {
    const rows = await execute<{ id: string }>(`SELECT id FROM images WHERE ${condition}`);
    return new Set(rows.map(({ id }) => id));
  }

  return {
    /** Calls the listener with the id of each image that is stored. */
    subscribe,
    listIds: () => selectIds('true'),
    listUnsentIds: () => selectIds('is_uploaded = 0'),

    readImage: async (imageId: string): Promise<string | null> => {
      const [row] = await execute<{ dataUri: string }>(
        'SELECT data_uri AS dataUri FROM images WHERE id = ?',
        [imageId],
      );
      return row?.dataUri ?? null;
    },

    /** Images are immutable: an id that is already stored keeps its content. */
    storeImage: async (imageId: string, dataUri: string): Promise<void> => {
      await execute('INSERT OR IGNORE INTO images (id, data_uri) VALUES (?, ?)', [
        imageId,
        dataUri,
      ]);
      emit(imageId);
    },

    deleteImages: async (imageIds: string[]): Promise<void> => {
      await execute('DELETE FROM images WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(imageIds),
      ]);
    },

    markUploaded: async (imageIds: string[]): Promise<void> => {
      await execute(
        `UPDATE images SET is_uploaded = 1
         WHERE is_uploaded = 0 AND id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(imageIds)],
      );
    },

    purgeImages: async (referencedIds: string[], now: number): Promise<void> => {
      const idsJson = JSON.stringify(referencedIds);
      await execute(
        `UPDATE images SET unreferenced_since = NULL
         WHERE unreferenced_since IS NOT NULL AND id IN (SELECT value FROM json_each(?))`,
        [idsJson],
      );
      await execute(
        `UPDATE images SET unreferenced_since = ?
         WHERE unreferenced_since IS NULL AND id NOT IN (SELECT value FROM json_each(?))`,
        [now, idsJson],
      );
      // The text search keeps the images of drafts, and of records that this version cannot parse.
      await execute(
        `DELETE FROM images WHERE unreferenced_since <= ?
           AND NOT EXISTS (SELECT 1 FROM local_values WHERE instr(value, images.id))
           AND NOT EXISTS (SELECT 1 FROM records WHERE instr(data, images.id))`,
        [now - PURGE_DELAY_MS],
      );
    },
  };
}
