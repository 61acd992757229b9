import * as z from 'zod';
import { emotionEntities, type EmotionEntry } from '../entities/emotions';
import { localDateSchema, wallTimeSchema } from '../fields';
import { findTag, listUniqueTags } from '../tags';
import type { Clock } from '../time/clock';
import { getLocalDate, resolveWallTime } from '../time/zone';

const entrySchema = emotionEntities.emotionEntry.schema;

function describeCheck(messageName: string, path: string[] = []) {
  return { path, params: { messageKey: `emotions.checkIn.${messageName}` } };
}

/** The check-in form. A null `localTime` means now for a new entry, and unchanged for an edit. */
export function createCheckInSchema(clock: Clock, zone: string) {
  return entrySchema
    .omit({ date: true, at: true })
    .extend({
      emotion: entrySchema.shape.emotion
        .nullable()
        .refine((emotion) => emotion !== null, describeCheck('emotionRequired')),
      localTime: z.object({ date: localDateSchema, time: wallTimeSchema }).nullable(),
    })
    .refine(
      ({ emotion, intensity }) => !emotion || emotion === 'notSure' || intensity !== null,
      describeCheck('intensityRequired', ['intensity']),
    )
    .refine(
      ({ localTime }) =>
        !localTime || resolveWallTime(localTime.date, localTime.time, zone) <= clock.now(),
      {
        ...describeCheck('futureTime', ['localTime', 'time']),
        // `resolveWallTime` throws on a time that failed its own check.
        when: ({ issues }) => issues.length === 0,
      },
    );
}

export type CheckInInput = z.input<ReturnType<typeof createCheckInSchema>>;
export type CheckIn = z.output<ReturnType<typeof createCheckInSchema>>;

export function toCheckInInput(entry: EmotionEntry | null): CheckInInput {
  return {
    emotion: entry?.emotion ?? null,
    intensity: entry?.intensity ?? null,
    bodySignals: entry?.bodySignals ?? [],
    trigger: entry?.trigger ?? '',
    behaviors: entry?.behaviors ?? [],
    note: entry?.note ?? '',
    onlyMe: entry?.onlyMe ?? false,
    localTime: null,
  };
}

interface EntryContext {
  /** The entry's instant if the form names none. */
  defaultInstant: number;
  zone: string;
  knownTriggers: readonly string[];
}

/** Drops the answers of the branch that the user left, and reuses a known trigger's spelling. */
export function buildEmotionEntry(
  { localTime, ...answers }: CheckIn,
  { defaultInstant, zone, knownTriggers }: EntryContext,
): EmotionEntry {
  const at = localTime ? resolveWallTime(localTime.date, localTime.time, zone) : defaultInstant;
  const isNotSure = answers.emotion === 'notSure';
  return {
    ...answers,
    at,
    date: getLocalDate(at, zone),
    intensity: isNotSure ? null : answers.intensity,
    bodySignals: isNotSure ? answers.bodySignals : [],
    trigger: findTag(knownTriggers, answers.trigger) ?? answers.trigger,
    behaviors: listUniqueTags(answers.behaviors),
  };
}
