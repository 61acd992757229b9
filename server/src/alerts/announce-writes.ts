import type { RecordWrite, WriteOrigin } from '../records/record-write';
import type { Transaction } from '../store/store';

export function announceWrites(
  _transaction: Transaction,
  _origin: WriteOrigin,
  _writes: RecordWrite[],
): Promise<void> {
  return Promise.resolve();
}
