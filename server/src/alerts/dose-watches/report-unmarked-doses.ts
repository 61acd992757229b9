import { getDoseStatus, loadDoseOccurrences } from '@steady/domain/health/dose-occurrences';
import { getLatestValue } from '@steady/domain/schedule/timeline';
import { SECOND_MS } from '@steady/domain/time/clock';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { getLocalDate } from '@steady/domain/time/zone';
import { findActiveLinks } from '../../access/active-links';
import { enqueueJob, type Job } from '../../jobs/define-job';
import { createRecordReader } from '../../records/find-records';
import { getPersonLockKey } from '../../records/people';
import type { Queries, Transaction } from '../../store/store';
import { queueForCaregiver } from '../inbox/queue-message';
import { loadZones } from '../load-zones';
import { doseWatchesTable, type DoseWatchRow } from '../tables';

const WATCHES_PER_JOB = 200;

/** The distinct due times of the doses that have become missed since `checkedUntil`. */
async function listNewlyMissedTimes(
  queries: Queries,
  { recipientId, checkedUntil }: DoseWatchRow,
  now: number,
) {
  const zones = await loadZones(queries, recipientId);
  const period = getPeriodEndingOn(getLocalDate(now, getLatestValue(zones)), 2);
  const doses = await loadDoseOccurrences(createRecordReader(queries, recipientId), zones, period);
  const missed = doses.filter(
    (dose) =>
      getDoseStatus(dose, now) === 'missed' && getDoseStatus(dose, checkedUntil) !== 'missed',
  );
  return new Set(missed.map(({ dueAt }) => dueAt));
}

async function checkWatch(transaction: Transaction, linkId: string, now: number): Promise<void> {
  const [watch] = await transaction.find(doseWatchesTable, { linkId });
  const [link] = await findActiveLinks(transaction, { id: linkId }, 'health');
  if (!watch || !link) return transaction.remove(doseWatchesTable, { linkId });

  for (const dueAt of await listNewlyMissedTimes(transaction, watch, now)) {
    await queueForCaregiver(transaction, link, {
      kind: 'doseUnmarked',
      permission: 'health',
      path: `/people/${link.recipientId}`,
      at: dueAt,
      createdAt: now,
    });
  }
  await transaction.update(doseWatchesTable, { linkId }, { checkedUntil: now });
}

/** Checks one batch of watches. It queues the next batch first, so all servers share the work. */
export const reportUnmarkedDoses: Job<{ afterLinkId?: string }> = {
  name: 'report_unmarked_doses',
  intervalMinutes: 5,
  async run({ afterLinkId = '' }, { store, clock, log }) {
    const watches = await store.find(
      doseWatchesTable,
      { linkId: { gt: afterLinkId } },
      { orderBy: 'linkId', limit: WATCHES_PER_JOB },
    );
    const lastLinkId = watches[WATCHES_PER_JOB - 1]?.linkId;
    if (lastLinkId) {
      // The delay leaves workers free for alerts.
      const options = { delayMs: SECOND_MS };
      await store.transaction([], (transaction) =>
        enqueueJob(transaction, reportUnmarkedDoses, { afterLinkId: lastLinkId }, options),
      );
    }

    for (const { linkId, recipientId } of watches) {
      await store
        .transaction([getPersonLockKey(recipientId)], (transaction) =>
          checkWatch(transaction, linkId, clock.now()),
        )
        // The next run tries it again, and the other watches do not wait for it.
        .catch((error: unknown) => log.error({ err: error, linkId }, 'Dose watch failed'));
    }
  },
};
