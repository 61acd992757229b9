import * as z from 'zod';
import { isTimeZone } from './time/zone';

/**
 * An object schema that keeps unknown keys, so an older app never strips a newer app's fields.
 * The type stays closed, so a misspelt key is still a compile error.
 */
export function defineOpenObject<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.looseObject(shape);
}

const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Trims, composes accents, unifies line ends, and drops NUL and unpaired surrogates. */
export function normalizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATES, (match) => (match.length === 2 ? match : ''))
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();
}

/** The result's length, with its ellipsis, is at most `maxLength`. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${normalizeText(text.slice(0, maxLength - 1))}…`;
}

export function defineText(maxLength: number) {
  return z.string().overwrite(normalizeText).max(maxLength);
}

export function defineRequiredText(maxLength: number) {
  return defineText(maxLength).min(1);
}

export const ID_PATTERN = /^[\w.:-]{1,160}$/;
export const MAX_INSTANT = Date.UTC(2999, 11, 31);

export const idSchema = z.string().regex(ID_PATTERN);
/** Milliseconds since the Unix epoch. */
export const instantSchema = z.int().min(0).max(MAX_INSTANT);
/** A calendar date, `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date().regex(/^(19|2\d)/);
/** A wall-clock time, `HH:mm`. */
export const wallTimeSchema = z.iso.time({ precision: -1 });
export const timeZoneSchema = z.string().max(64).refine(isTimeZone);
/** Days of the week, 0 to 6, Sunday first. */
export const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7);

export const LANGUAGES = ['en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** A bundled picture by name, or the user's own image by id. */
export const pictureSchema = z.discriminatedUnion('kind', [
  defineOpenObject({ kind: z.literal('bundled'), name: idSchema }),
  defineOpenObject({ kind: z.literal('image'), imageId: idSchema }),
]);
export type PictureRef = z.infer<typeof pictureSchema>;

export function getPictureImageIds(picture: PictureRef | null): string[] {
  return picture?.kind === 'image' ? [picture.imageId] : [];
}
