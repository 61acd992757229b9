import * as z from 'zod';
import { idSchema } from '../fields';
import { imageDataUriSchema, MAX_IMAGE_BYTES } from '../images/image-data';
import { MINUTE_MS } from '../time/clock';
import { defineEndpoints, emptySchema } from './endpoint';
import { subjectInputSchema } from './records';

export const imageErrors = { invalidImage: 422, imageStorageFull: 409 };

export const imageEndpoints = defineEndpoints({
  listImages: {
    path: '/api/images/list',
    summary: 'List the images that the server holds for an owner',
    input: z.object({ ownerId: idSchema }),
    output: z.object({ imageIds: z.array(idSchema) }),
  },
  uploadImage: {
    path: '/api/images/upload',
    summary: 'Re-encode and store an image; an id that is already stored keeps its content',
    bodyLimitBytes: 2 * MAX_IMAGE_BYTES,
    timeoutMs: MINUTE_MS,
    input: z.object({ ownerId: idSchema, imageId: idSchema, dataUri: imageDataUriSchema }),
    output: emptySchema,
  },
  downloadImage: {
    path: '/api/images/download',
    summary: 'Read an image; null if it is absent or no readable record uses it',
    timeoutMs: MINUTE_MS,
    input: subjectInputSchema.extend({ imageId: idSchema }),
    output: z.object({ dataUri: z.string().startsWith('data:image/').nullable() }),
  },
});
