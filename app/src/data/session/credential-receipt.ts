import { getErrorCode } from '@steady/domain/api/errors';
import type { LocalValue } from '../local-values/local-values';
import { createSerialTask } from '../serial-task';
import type { Workspace } from './workspace';

/** Opaque proof of the latest password change and sign-outs, for a server restored from a backup. */
const receiptValue: LocalValue<string | null> = { key: 'credentialReceipt', defaultValue: null };

export async function syncCredentialReceipt({ callApi, localValues }: Workspace): Promise<void> {
  const receipt = localValues.get(receiptValue);
  try {
    const renewed = await callApi('renewCredentialReceipt', { receipt });
    if (renewed.receipt !== receipt) await localValues.set(receiptValue, renewed.receipt);
  } catch (error) {
    if (!receipt || getErrorCode(error) !== 'unauthorized') throw error;
    // The backup may be older than this device's session.
    await callApi('applyCredentialReceipt', { receipt });
  }
}

/** Syncs the receipt on each `account` signal. Returns the stop function. */
export function watchCredentialReceipt(workspace: Workspace): () => void {
  const requestSync = createSerialTask(() => syncCredentialReceipt(workspace));
  return workspace.signals.subscribe(({ topic }) => {
    if (topic === 'account') requestSync();
  });
}
