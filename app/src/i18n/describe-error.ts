import { getErrorCode } from '@steady/domain/api/errors';
import type { TFunction } from 'i18next';

export function describeError(error: unknown, t: TFunction): string {
  const code = getErrorCode(error);
  if (code) return t(`errors.${code}`);
  return t(
    error instanceof Error && error.name === 'StorageError' ? 'errors.storage' : 'errors.unknown',
  );
}
