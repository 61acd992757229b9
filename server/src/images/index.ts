import { downloadImage } from './download-image';
import { listImages } from './list-images';
import { purgeImages } from './purge-images';
import { imageContentsTable, imagesTable } from './tables';
import { uploadImage } from './upload-image';

export const images = {
  handlers: { listImages, uploadImage, downloadImage },
  jobs: [purgeImages],
  tables: [imagesTable, imageContentsTable],
};
