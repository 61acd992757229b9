import { requireFullAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { imagesTable } from './tables';

export const listImages: Handler<'listImages'> = async ({ ownerId }, { store, accountId }) => {
  await requireFullAccess(store, accountId, ownerId);
  const rows = await store.find(imagesTable, { ownerId });
  return { imageIds: rows.map(({ id }) => id) };
};
