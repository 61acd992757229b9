import { canReadEntity, canReadRecord } from '@steady/domain/access/access';
import { findEntityTopic } from '@steady/domain/circle/view-topics';
import { recordView } from '../access/link-views';
import { resolveReadAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { restrictLocationRange } from '../location/restrict-location-range';
import { findRecordsInRange } from './find-records';

export const readRecords: Handler<'readRecords'> = async (input, context) => {
  const { store, accountId } = context;
  const { ownerId, entity } = input;
  const access = await resolveReadAccess(store, accountId, input);
  if (!canReadEntity(access, entity)) return { records: null };
  const topic = findEntityTopic(entity);
  if (topic) await recordView(context, input, topic);
  const range = await restrictLocationRange(input, context);

  // "Only me" records must not use up the limit: a short page would reveal that they exist.
  for (let limit = range.limit; ; limit *= 2) {
    const found = await findRecordsInRange(store, ownerId, entity, { ...range, limit });
    const visible = found.filter(({ data }) => canReadRecord(access, { entity, data }));
    if (limit === undefined || found.length < limit || visible.length >= (range.limit ?? 0)) {
      return { records: visible.slice(0, range.limit) };
    }
  }
};
