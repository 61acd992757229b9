import { loadDoseOccurrences } from '@steady/domain/health/dose-occurrences';
import { isRecentUnmarkedDose } from '@steady/domain/health/unmarked-doses';
import { getValueAt } from '@steady/domain/schedule/timeline';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { getLocalDate } from '@steady/domain/time/zone';
import { findActiveLinks } from '../access/active-links';
import { recordView } from '../access/link-views';
import { loadZones } from '../alerts/load-zones';
import type { Handler } from '../api/handler';
import { createRecordReader } from '../records/find-records';
import type { Queries } from '../store/store';

async function findLatestUnmarkedDose(queries: Queries, ownerId: string, now: number) {
  const zones = await loadZones(queries, ownerId);
  const period = getPeriodEndingOn(getLocalDate(now, getValueAt(zones, Infinity)), 2);
  const doses = await loadDoseOccurrences(createRecordReader(queries, ownerId), zones, period);
  const dose = doses.filter((candidate) => isRecentUnmarkedDose(candidate, now)).at(-1);
  return dose ? { dueAt: dose.dueAt, zone: dose.zone } : null;
}

export const listUnmarkedDoses: Handler<'listUnmarkedDoses'> = async (_input, context) => {
  const { store, clock, accountId } = context;
  const links = await findActiveLinks(store, { caregiverId: accountId }, 'recordDoses');
  const people = [];
  // In sequence, so that a long list does not exhaust the connection pool.
  for (const { recipientId: ownerId } of links) {
    const dose = await findLatestUnmarkedDose(store, ownerId, clock.now());
    if (dose) await recordView(context, { ownerId }, 'health');
    people.push({ ownerId, dose });
  }
  return { people };
};
