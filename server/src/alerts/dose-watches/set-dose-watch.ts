import { ApiError } from '@steady/domain/api/errors';
import { findActiveLinks } from '../../access/active-links';
import { notifyWithGuardians } from '../../access/guardians';
import type { Handler } from '../../api/handler';
import { doseWatchesTable } from '../tables';

export const setDoseWatch: Handler<'setDoseWatch'> = (
  { linkId, isEnabled },
  { store, clock, accountId },
) =>
  store.transaction([], async (transaction) => {
    const [link] = await findActiveLinks(
      transaction,
      { id: linkId, caregiverId: accountId },
      'health',
    );
    if (!link)
      throw new ApiError('forbidden', 'linkId does not give this account the health permission');

    const { recipientId, caregiverId } = link;
    const [watch] = await transaction.find(doseWatchesTable, { linkId });
    if (!isEnabled) {
      await transaction.remove(doseWatchesTable, { linkId });
    } else if (!watch) {
      await transaction.put(doseWatchesTable, [
        { linkId, recipientId, caregiverId, checkedUntil: clock.now() },
      ]);
    }
    await notifyWithGuardians(transaction, [recipientId, caregiverId]);
    return {};
  });
