import * as z from 'zod';
import {
  defineOpenObject,
  defineRequiredText,
  getPictureImageIds,
  idSchema,
  pictureSchema,
} from '../fields';
import { defineEntity } from './define-entity';

const card = defineEntity({
  schema: defineOpenObject({
    text: defineRequiredText(120),
    color: z.string().max(20),
    picture: pictureSchema.nullable(),
    groupId: idSchema.nullable(),
    order: z.int(),
  }),
  readableWith: [],
  writableWith: [],
  getImageIds: ({ picture }) => getPictureImageIds(picture),
});

export const cardEntities = { card };
