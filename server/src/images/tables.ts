import type { ImageFile } from '@steady/domain/images/image-data';
import type { Table } from '../store/store';

interface ImageKey {
  ownerId: string;
  id: string;
}

interface ImageRow extends ImageKey {
  byteCount: number;
  /** False if the purge job found no record that used the image at `checkedAt`. */
  isReferenced: boolean;
  checkedAt: number;
}

export const imagesTable: Table<ImageRow> = {
  name: 'images',
  primaryKey: ['ownerId', 'id'],
  personColumns: ['ownerId'],
};

/** Separate from `imagesTable`, so that listing images loads no bytes. */
export const imageContentsTable: Table<ImageKey & ImageFile> = {
  name: 'image_contents',
  primaryKey: ['ownerId', 'id'],
  personColumns: ['ownerId'],
};
