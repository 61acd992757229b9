import { formatDataUri } from '@steady/domain/images/image-data';
import { loadReferencedImageIds } from '@steady/domain/images/image-references';
import { resolveReadAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { createRecordReader } from '../records/find-records';
import { findImage } from './find-image';

export const downloadImage: Handler<'downloadImage'> = async (input, { store, accountId }) => {
  const { ownerId, imageId } = input;
  const access = await resolveReadAccess(store, accountId, input);
  const isReadable =
    access.kind === 'full' ||
    (await loadReferencedImageIds(createRecordReader(store, ownerId), access)).has(imageId);
  const image = isReadable ? await findImage(store, ownerId, imageId) : null;
  return { dataUri: image && formatDataUri(image) };
};
