import { canReadRecord } from '@steady/domain/access/access';
import { getEntity, type EntityName } from '@steady/domain/entities/registry';
import { DAY_MS } from '@steady/domain/time/clock';
import type { CareLinkRow } from '../access/care-links-table';
import { getLinkAccess } from '../access/resolve-access';
import type { RecordWrite, WriteOrigin } from '../records/record-write';
import type { Transaction } from '../store/store';
import { queueForCaregiver, queueForRecipient } from './inbox/queue-message';

/** A new record of one of these is an update for the caregivers who may read it. */
const SHARED_ENTITIES: EntityName[] = ['emotionEntry', 'doseRecord', 'stepCompletion'];

/** A caregiver's write of these changes no reminder until the owner's app runs, so the owner is notified. */
const OWNER_MESSAGES = [
  { kind: 'routineChange', entities: ['routine', 'routineStep'], path: '/routines' },
  { kind: 'doseRecorded', entities: ['doseRecord'], path: '/today' },
] as const;

const ANNOUNCED_ENTITIES = new Set<string>([
  ...SHARED_ENTITIES,
  ...OWNER_MESSAGES.flatMap(({ entities }) => entities),
]);

async function announceToOwner(
  transaction: Transaction,
  link: CareLinkRow,
  writes: RecordWrite[],
  now: number,
) {
  const writtenEntities = new Set(writes.map(({ record }) => record.entity));
  for (const { kind, entities, path } of OWNER_MESSAGES) {
    if (!entities.some((entity) => writtenEntities.has(entity))) continue;
    await queueForRecipient(transaction, link, { kind, path, createdAt: now });
  }
}

async function announceToCaregiver(
  transaction: Transaction,
  link: CareLinkRow,
  writes: RecordWrite[],
  now: number,
) {
  const access = getLinkAccess(link);
  const created = writes
    .filter(({ record, previous }) => record.data && !previous?.data)
    .map(({ record }) => record);
  const entity = SHARED_ENTITIES.find((name) =>
    created.some(
      (record) =>
        record.entity === name && canReadRecord(access, { entity: name, data: record.data }),
    ),
  );
  if (!entity) return;
  const [permission = null] = getEntity(entity).readableWith;
  await queueForCaregiver(transaction, link, {
    kind: 'sharedUpdate',
    permission,
    path: `/people/${link.recipientId}/updates`,
    createdAt: now,
  });
}

export async function announceWrites(
  transaction: Transaction,
  { actorId, now }: WriteOrigin,
  links: CareLinkRow[],
  writes: RecordWrite[],
): Promise<void> {
  // Old stamps come from a backlog or from the upload after a restore, and trigger no message.
  const recent = writes.filter(
    ({ record }) => ANNOUNCED_ENTITIES.has(record.entity) && record.updatedAt > now - DAY_MS,
  );
  for (const link of links) {
    const announce = link.caregiverId === actorId ? announceToOwner : announceToCaregiver;
    await announce(transaction, link, recent, now);
  }
}
