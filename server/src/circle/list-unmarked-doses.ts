import { loadDoseOccurrences } from '@steady/domain/health/dose-occurrences';
import { isRecentUnmarkedDose } from '@steady/domain/health/unmarked-doses';
import type { RecordReader } from '@steady/domain/records/reader';
import { getValueAt } from '@steady/domain/schedule/timeline';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { getLocalDate } from '@steady/domain/time/zone';
import { findActiveLinks } from '../access/active-links';
import { recordViews } from '../access/link-views';
import { readZones } from '../alerts/load-zones';
import type { Handler } from '../api/handler';
import { createBatchedReaders } from '../records/find-records';

async function findLatestUnmarkedDose(reader: RecordReader, now: number) {
  const zones = await readZones(reader);
  const period = getPeriodEndingOn(getLocalDate(now, getValueAt(zones, Infinity)), 2);
  const doses = await loadDoseOccurrences(reader, zones, period);
  const dose = doses.filter((candidate) => isRecentUnmarkedDose(candidate, now)).at(-1);
  return dose ? { dueAt: dose.dueAt, zone: dose.zone } : null;
}

export const listUnmarkedDoses: Handler<'listUnmarkedDoses'> = async (_input, context) => {
  const { store, clock, accountId } = context;
  const links = await findActiveLinks(store, { caregiverId: accountId }, 'recordDoses');
  const ownerIds = links.map(({ recipientId }) => recipientId);
  const createReader = createBatchedReaders(store, ownerIds);
  const people = await Promise.all(
    ownerIds.map(async (ownerId) => ({
      ownerId,
      dose: await findLatestUnmarkedDose(createReader(ownerId), clock.now()),
    })),
  );
  const viewedIds = people.filter(({ dose }) => dose).map(({ ownerId }) => ownerId);
  await recordViews(context, viewedIds, 'health');
  return { people };
};
