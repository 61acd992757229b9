import { loadReferencedImageIds } from '@steady/domain/images/image-references';
import { DAY_MS } from '@steady/domain/time/clock';
import type { Job } from '../jobs/define-job';
import { createRecordReader } from '../records/find-records';
import { getPersonLockKey } from '../records/people';
import type { Transaction } from '../store/store';
import { imageContentsTable, imagesTable } from './tables';

async function purgeOwnerImages(transaction: Transaction, ownerId: string, now: number) {
  const dueFilter = { ownerId, checkedAt: { lte: now - DAY_MS } };
  const referencedIds = await loadReferencedImageIds(createRecordReader(transaction, ownerId));
  const flaggedRows = await transaction.find(imagesTable, { ...dueFilter, isReferenced: false });
  const expiredIds = flaggedRows.map(({ id }) => id).filter((id) => !referencedIds.has(id));

  await transaction.remove(imageContentsTable, { ownerId, id: { in: expiredIds } });
  await transaction.remove(imagesTable, { ownerId, id: { in: expiredIds } });
  await transaction.update(
    imagesTable,
    { ownerId, id: { in: [...referencedIds] } },
    { isReferenced: true, checkedAt: now },
  );
  await transaction.update(imagesTable, dueFilter, { isReferenced: false, checkedAt: now });
}

/** Removes an image that no record uses at two checks a day apart, which leaves time to undo. */
export const purgeImages: Job = {
  name: 'purge_images',
  intervalMinutes: 30,
  async run(_payload, { store, clock }) {
    const now = clock.now();
    const dueFilter = { checkedAt: { lte: now - DAY_MS } };
    for (;;) {
      // Purging an owner leaves none of their images due.
      const [dueRow] = await store.find(imagesTable, dueFilter, { orderBy: 'checkedAt', limit: 1 });
      if (!dueRow) return;
      await store.transaction([getPersonLockKey(dueRow.ownerId)], (transaction) =>
        purgeOwnerImages(transaction, dueRow.ownerId, now),
      );
    }
  },
};
