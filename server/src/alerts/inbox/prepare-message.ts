import type { WordedMessage } from '@steady/domain/api/alerts';
import type { Preferences } from '@steady/domain/entities/person';
import type { Language } from '@steady/domain/fields';
import { getValueAt } from '@steady/domain/schedule/timeline';
import { getLocalDate, getWallTime } from '@steady/domain/time/zone';
import type { ServerContext } from '../../context';
import { loadPreferences } from '../../records/find-records';
import { findActiveLinks } from '../links';
import { loadZones } from '../load-zones';
import type { MessageRow } from '../tables';
import { MESSAGE_RULES } from './message-kinds';
import { MESSAGE_TEXTS } from './message-texts';

/** Includes the date unless it is today's. */
function formatInstant(instant: number, now: number, language: Language, timeZone: string): string {
  const date = getLocalDate(instant, timeZone);
  const isToday = date === getLocalDate(now, timeZone);
  // The wall time is formatted as UTC, because Intl rejects an offset zone such as "+05:45".
  return new Intl.DateTimeFormat(language, {
    timeZone: 'UTC',
    timeStyle: 'short',
    dateStyle: isToday ? undefined : 'medium',
  }).format(Date.parse(`${date}T${getWallTime(instant, timeZone)}Z`));
}

/**
 * Checks the permission and words the message as of now, for the inbox, push and email alike.
 * Null if its link no longer permits it. `preferences` are the receiver's.
 */
export async function prepareMessage(
  { store, clock }: ServerContext,
  { id, kind, linkId, permission, receiverId, actorId, path, at }: MessageRow,
): Promise<{ worded: WordedMessage; preferences: Preferences } | null> {
  const [link] = await findActiveLinks(store, { id: linkId }, permission);
  if (!link) return null;

  const preferences = await loadPreferences(store, receiverId);
  const { displayName } = await loadPreferences(store, actorId);
  const zone = getValueAt(await loadZones(store, receiverId), Infinity);
  const time = formatInstant(at, clock.now(), preferences.language, zone);
  const [title, body] = MESSAGE_TEXTS[preferences.language][kind](displayName, time);
  const { isUrgent } = MESSAGE_RULES[kind];
  return {
    preferences,
    worded: { title, body, isUrgent, payload: { messageId: id, receiverId, path } },
  };
}
