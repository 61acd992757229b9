import * as z from 'zod';
import { normalizeText } from '../fields';

// Real files omit fields and mix their types, so a field that does not parse counts as absent.

/** Ids are often numbers, 0 included. */
const scalarSchema = z.union([z.string(), z.number()]).transform(String);
const optionalScalarSchema = scalarSchema.optional().catch(undefined);
const textSchema = scalarSchema.transform(normalizeText).catch('');

function defineList<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null));
}

/** A Map, so that a key such as "constructor" finds nothing inherited. */
function defineMap<Value>(valueSchema: z.ZodType<Value>) {
  return z
    .record(z.string(), valueSchema)
    .catch({})
    .transform((record) => new Map(Object.entries(record)));
}

const buttonSchema = z.object({
  id: optionalScalarSchema,
  label: textSchema,
  vocalization: textSchema,
  background_color: textSchema,
  image_id: optionalScalarSchema,
  sound_id: optionalScalarSchema,
  hidden: z.boolean().catch(false),
  action: textSchema,
  actions: defineList(scalarSchema).catch([]),
  load_board: z
    .object({ id: optionalScalarSchema, path: optionalScalarSchema })
    .optional()
    .catch(undefined),
  ext_steady_picture: optionalScalarSchema,
  ext_steady_is_navigation: z.boolean().catch(false),
});
export type ObfButton = z.output<typeof buttonSchema>;

const imageSchema = z.object({
  id: scalarSchema,
  data: optionalScalarSchema,
  path: optionalScalarSchema,
  url: optionalScalarSchema,
  data_url: optionalScalarSchema,
});

export const boardSchema = z.object({
  id: optionalScalarSchema,
  name: textSchema,
  locale: textSchema,
  /** Translations of labels, by locale. */
  strings: defineMap(defineMap(textSchema)),
  buttons: defineList(buttonSchema),
  grid: z.object({ order: defineList(defineList(scalarSchema)) }).catch({ order: [] }),
  images: defineList(imageSchema).catch([]),
});
export type ObfBoard = z.output<typeof boardSchema>;

export const manifestSchema = z.object({
  root: optionalScalarSchema,
  paths: z
    .object({ boards: defineMap(optionalScalarSchema), images: defineMap(optionalScalarSchema) })
    .optional()
    .catch(undefined),
});
