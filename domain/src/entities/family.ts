import * as z from 'zod';
import { defineOpenObject, idSchema } from '../fields';
import { defineEntity } from './define-entity';
import { healthEntities } from './health';

const { medicationId, date, status, at } = healthEntities.doseRecord.schema.shape;
const markSchema = defineOpenObject({ authorId: idSchema, status, at });

/**
 * Two marks of one dose, each made without seeing the other. The server writes it, with the
 * dose's id. The dose itself keeps only the later mark.
 */
const doseConflict = defineEntity({
  schema: defineOpenObject({ medicationId, date, marks: z.array(markSchema).length(2) }),
  readableWith: ['health'],
  writableWith: [],
  getSortKey: (conflict) => conflict.date,
});

export const familyEntities = { doseConflict };
