import { canReadEntity, canReadRecord } from '@steady/domain/access/access';
import { ApiError } from '@steady/domain/api/errors';
import { findEntityTopic } from '@steady/domain/circle/view-topics';
import { recordView } from '../access/link-views';
import { resolveReadAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { restrictLocationRange } from '../location/restrict-location-range';
import { findRecordsInRange } from './find-records';

export const MAX_RECORDS_PER_READ = 20_000;

export const readRecords: Handler<'readRecords'> = async (input, context) => {
  const { store, accountId } = context;
  const { ownerId, entity, id } = input;
  const access = await resolveReadAccess(store, accountId, input);
  if (!canReadEntity(access, entity)) return { records: null };
  const topic = findEntityTopic(entity);
  if (topic) await recordView(context, input, topic);
  const range = await restrictLocationRange(input, context);
  const visibleLimit = Math.min(range.limit ?? Infinity, MAX_RECORDS_PER_READ + 1);

  // "Only me" records must not count towards the limit: a short page would reveal that they exist.
  for (let limit = visibleLimit; ; limit *= 2) {
    const found = await findRecordsInRange(store, ownerId, entity, { ...range, limit, id });
    const records = found
      .filter(({ data }) => canReadRecord(access, { entity, data }))
      .slice(0, visibleLimit);
    // A truncated list would show taken doses as missed.
    if (records.length > MAX_RECORDS_PER_READ) {
      throw new ApiError('tooLarge', `range selects more than ${MAX_RECORDS_PER_READ} records`);
    }
    if (found.length < limit || records.length === visibleLimit) return { records };
  }
};
