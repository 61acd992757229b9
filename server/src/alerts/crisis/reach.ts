import type { ReachProblem } from '@steady/domain/alerts/alert';
import { accountsTable } from '../../accounts/tables';
import type { ServerContext } from '../../context';
import { loadPreferences } from '../../records/find-records';
import { findPushTokens } from '../push/find-push-tokens';

/** Null if a remote push or an email would deliver an alert to the account while its app is closed. */
export async function findReachProblem(
  { store, pushSender }: ServerContext,
  accountId: string,
): Promise<ReachProblem | null> {
  const { alertsOn, emailOn } = await loadPreferences(store, accountId);
  if (!alertsOn) return 'alertsOff';
  if (pushSender && (await findPushTokens(store, { accountId })).length > 0) return null;
  if (!emailOn) return 'emailOff';
  const [account] = await store.find(accountsTable, { id: accountId });
  return account?.isEmailVerified ? null : 'emailUnverified';
}
