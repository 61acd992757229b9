import { ApiError } from '@steady/domain/api/errors';
import { OFFERINGS } from '@steady/domain/plans/offerings';
import type { ServerContext } from '@steady/server/context';
import { recordPurchase } from '@steady/server/plans/record-purchase';

/** Grants an offering with no payment. `planId`: premium, family, oneSeat or tenSeats. */
export async function grantPlan(
  context: Pick<ServerContext, 'store' | 'clock'>,
  personId: string,
  planId: string,
): Promise<void> {
  const offering = OFFERINGS.find(({ id }) => id === planId);
  if (!offering) throw new ApiError('notFound', `No offering has planId ${planId}`);
  await recordPurchase(context, personId, offering);
}
