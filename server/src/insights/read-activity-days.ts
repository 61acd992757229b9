import { hasAnyPermission } from '@steady/domain/access/access';
import { loadActivityDays } from '@steady/domain/insights/activity-days';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { recordView } from '../access/link-views';
import { resolveReadAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { createRecordReader } from '../records/find-records';

/** Counted here, because a caregiver may read none of the records behind the counts. */
export const readActivityDays: Handler<'readActivityDays'> = async (input, context) => {
  const { store, accountId } = context;
  const access = await resolveReadAccess(store, accountId, input);
  if (!hasAnyPermission(access, ['activity'])) return { days: null };
  await recordView(context, input, 'activity');
  const period = getPeriodEndingOn(input.lastDate, input.dayCount);
  return { days: await loadActivityDays(createRecordReader(store, input.ownerId), period) };
};
