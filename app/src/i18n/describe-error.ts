import { getErrorCode } from '@steady/domain/api/errors';
import type { TFunction } from 'i18next';
import { FileTooLargeError } from '../device/files/types';

export function describeError(error: unknown, t: TFunction): string {
  const code = getErrorCode(error);
  if (code) return t(`errors.${code}`);
  if (error instanceof FileTooLargeError) {
    return t('errors.fileTooLarge', {
      name: error.fileName,
      megabytes: Math.floor(error.maxBytes / 2 ** 20),
    });
  }
  return t(
    error instanceof Error && error.name === 'StorageError' ? 'errors.storage' : 'errors.unknown',
  );
}
