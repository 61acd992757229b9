import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { Execute } from '../database/database';
import type { LocalValue } from '../local-values/local-values';

/** Why this database is new although the device had one. It stays until the user closes the notice. */
export const dataLossValue: LocalValue<'keyLost' | 'databaseLost' | null> = {
  key: 'dataLoss',
  defaultValue: null,
};

/** Sign-in stores the preferences, so they are absent only from a lost database until its first pull. */
export async function hasAccountRecords(execute: Execute, accountId: string): Promise<boolean> {
  const rows = await execute(
    "SELECT 1 FROM records WHERE owner_id = ? AND entity = 'preferences' AND id = ?",
    [accountId, SINGLETON_ID],
  );
  return rows.length > 0;
}
