import type { WordedMessage } from '@steady/domain/api/alerts';
import type { Preferences } from '@steady/domain/entities/person';
import type { Language } from '@steady/domain/fields';
import { getLatestValue } from '@steady/domain/schedule/timeline';
import { getLocalDate, getWallTime } from '@steady/domain/time/zone';
import { findActiveLinks, hasLinkPermission } from '../../access/active-links';
import { loadCircleNames } from '../../access/circle-names';
import type { ServerContext } from '../../context';
import { loadPreferences } from '../../records/find-records';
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

interface PreparedMessage {
  row: MessageRow;
  worded: WordedMessage;
  /** The receiver's. */
  preferences: Preferences;
}

/**
 * Checks the permission and words each of one receiver's `rows` as of now, for the inbox, push and
 * email alike. It omits a message that its link no longer permits.
 */
export async function prepareMessages(
  { store, clock }: ServerContext,
  receiverId: string,
  rows: MessageRow[],
): Promise<PreparedMessage[]> {
  if (rows.length === 0) return [];
  const actorIds = rows.map(({ actorId }) => actorId);
  const [links, preferences, zones, getCircleName] = await Promise.all([
    findActiveLinks(store, { id: { in: rows.map(({ linkId }) => linkId) } }),
    loadPreferences(store, receiverId),
    loadZones(store, receiverId),
    loadCircleNames(store, receiverId, actorIds),
  ]);
  const { language } = preferences;

  return rows.flatMap((row) => {
    const { id: messageId, kind, linkId, permission, actorId, path, at } = row;
    const link = links.find(({ id }) => id === linkId);
    if (!link || (permission && !hasLinkPermission(link, permission))) return [];

    const time = formatInstant(at, clock.now(), language, getLatestValue(zones));
    const [title, body] = MESSAGE_TEXTS[language][kind](getCircleName(actorId).name, time);
    const { isUrgent } = MESSAGE_RULES[kind];
    const worded = { title, body, isUrgent, payload: { messageId, receiverId, path } };
    return { row, worded, preferences };
  });
}
