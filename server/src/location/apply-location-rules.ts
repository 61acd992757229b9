import type { RecordWrite, WriteOrigin } from '../records/record-write';
import type { Transaction } from '../store/store';

export function applyLocationRules(
  _transaction: Transaction,
  _origin: WriteOrigin,
  writes: RecordWrite[],
): Promise<RecordWrite[]> {
  return Promise.resolve(writes);
}
