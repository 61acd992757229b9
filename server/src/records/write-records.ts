import { canWriteEntity } from '@steady/domain/access/access';
import { ApiError } from '@steady/domain/api/errors';
import { resolveAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { applyEdits } from './apply-edits';
import { getPersonLockKey } from './people';

export const writeRecords: Handler<'writeRecords'> = (
  { ownerId, edits },
  { store, clock, accountId },
) =>
  store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
    const access = await resolveAccess(transaction, accountId, ownerId);
    const denied = edits.find(({ entity }) => !canWriteEntity(access, entity));
    if (denied) throw new ApiError('forbidden', `No permission to write entity ${denied.entity}`);
    if (edits.length > 0) {
      await applyEdits(transaction, { ownerId, actorId: accountId, now: clock.now() }, edits);
    }
    return {};
  });
