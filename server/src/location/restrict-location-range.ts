import type { SubjectInput } from '@steady/domain/api/records';
import { toInstantSortKey } from '@steady/domain/entities/define-entity';
import type { EntityName } from '@steady/domain/entities/registry';
import { getSharingStart } from '@steady/domain/location/recording-rules';
import type { RecordRange } from '@steady/domain/records/range';
import { findActiveLinks } from '../access/active-links';
import type { RequestContext } from '../api/handler';

/** Narrows a caregiver's read of points to the last 7 days since the grant. Other reads pass. */
export async function restrictLocationRange(
  { ownerId, viewAs, entity, range }: SubjectInput & { entity: EntityName; range: RecordRange },
  { store, clock, accountId }: Pick<RequestContext, 'store' | 'clock' | 'accountId'>,
): Promise<RecordRange> {
  const caregiverId = viewAs ?? accountId;
  if (entity !== 'locationPoint' || caregiverId === ownerId) return range;

  const [link] = await findActiveLinks(store, { caregiverId, recipientId: ownerId });
  const now = clock.now();
  const earliestKey = toInstantSortKey(getSharingStart(link?.locationGrantedAt ?? now, now));
  return range.from && range.from > earliestKey ? range : { ...range, from: earliestKey };
}
