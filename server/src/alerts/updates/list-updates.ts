import { canReadRecord } from '@steady/domain/access/access';
import {
  loadDoseUpdates,
  loadEmotionUpdates,
  loadRoutineUpdates,
  type UpdateQuery,
} from '@steady/domain/alerts/record-updates';
import type { Update } from '@steady/domain/alerts/update';
import type { ViewTopic } from '@steady/domain/circle/view-topics';
import type { RecordReader } from '@steady/domain/records/reader';
import { getLatestValue } from '@steady/domain/schedule/timeline';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { getLocalDate, resolveWallTime } from '@steady/domain/time/zone';
import { findActiveLinks, hasLinkPermission } from '../../access/active-links';
import type { CareLinkRow } from '../../access/care-links-table';
import { recordView } from '../../access/link-views';
import { getLinkAccess, resolveReaderId } from '../../access/resolve-access';
import type { Handler } from '../../api/handler';
import { createRecordReader } from '../../records/find-records';
import { requirePerson } from '../../records/people';
import type { Queries } from '../../store/store';
import { loadZones } from '../load-zones';
import { alertsTable, deliveriesTable, notesTable } from '../tables';

const DAY_COUNT = 7;
/** `lastSyncAt` is written at most once a minute. */
const LAST_SYNC_RESOLUTION_MS = MINUTE_MS;
const TOPICS: Partial<Record<Update['kind'], ViewTopic>> = {
  routine: 'routinesView',
  routineChange: 'routinesView',
  dose: 'health',
  emotion: 'emotions',
};

/** A reader to which whatever the link's caregiver may not read does not exist. */
function createLinkReader(queries: Queries, link: CareLinkRow): RecordReader {
  const reader = createRecordReader(queries, link.recipientId);
  const access = getLinkAccess(link);
  return {
    list: async (entity, range) =>
      (await reader.list(entity, range)).filter((data) => canReadRecord(access, { entity, data })),
    async get(entity, id) {
      const data = await reader.get(entity, id);
      return canReadRecord(access, { entity, data }) ? data : null;
    },
  };
}

async function loadCrisisUpdates(
  queries: Queries,
  link: CareLinkRow,
  since: number,
): Promise<Update[]> {
  if (!hasLinkPermission(link, 'crisisAlerts')) return [];
  const deliveries = await queries.find(deliveriesTable, { linkId: link.id });
  const alerts = await queries.find(alertsTable, {
    id: { in: deliveries.map(({ alertId }) => alertId) },
    receivedAt: { gte: since },
  });
  return alerts.map(({ id, pressedAt, resolvedAt }) => ({
    kind: 'crisis',
    id,
    at: pressedAt,
    isResolved: resolvedAt !== null,
  }));
}

async function loadNoteUpdates(
  queries: Queries,
  link: CareLinkRow,
  since: number,
): Promise<Update[]> {
  const notes = await queries.find(notesTable, { linkId: link.id, at: { gte: since } });
  return notes.map(({ id, at, authorId, text }) => ({ kind: 'note', id, at, authorId, text }));
}

async function loadUpdates(queries: Queries, link: CareLinkRow, now: number): Promise<Update[]> {
  const ownerId = link.recipientId;
  const zones = await loadZones(queries, ownerId);
  const zone = getLatestValue(zones);
  const period = getPeriodEndingOn(getLocalDate(now, zone), DAY_COUNT);
  const since = resolveWallTime(period.firstDate, '00:00', zone);
  const query: UpdateQuery = {
    reader: createLinkReader(queries, link),
    ownerId,
    zones,
    period,
    now,
    deliveredUntil: (await requirePerson(queries, ownerId)).lastSyncAt + LAST_SYNC_RESOLUTION_MS,
  };
  const groups = await Promise.all([
    loadRoutineUpdates(query),
    loadDoseUpdates(query),
    loadEmotionUpdates(query),
    loadCrisisUpdates(queries, link, since),
    loadNoteUpdates(queries, link, since),
  ]);
  return groups.flat().toSorted((first, second) => second.at - first.at);
}

export const listUpdates: Handler<'listUpdates'> = async (input, context) => {
  const { store, clock, accountId } = context;
  const caregiverId = await resolveReaderId(store, accountId, input);
  const [link] = await findActiveLinks(store, { recipientId: input.ownerId, caregiverId });
  if (!link) return { updates: [] };

  const updates = (await loadUpdates(store, link, clock.now())).slice(0, input.limit);
  for (const topic of new Set(updates.flatMap(({ kind }) => TOPICS[kind] ?? []))) {
    await recordView(context, input, topic);
  }
  return { updates };
};
