import type { ParseKeys, TFunction } from 'i18next';
import type * as z from 'zod';

/** Says how to fix a field. A custom check names its text with `params: { messageKey }`. */
export function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  switch (issue.code) {
    case 'too_small': {
      const count = Number(issue.minimum);
      if (issue.origin === 'array') return t('validation.minItems', { count });
      if (issue.origin !== 'string') return t('validation.minNumber', { count });
      return count === 1 ? t('validation.required') : t('validation.minLength', { count });
    }
    case 'too_big': {
      const count = Number(issue.maximum);
      if (issue.origin === 'array') return t('validation.maxItems', { count });
      return t(issue.origin === 'string' ? 'validation.maxLength' : 'validation.maxNumber', {
        count,
      });
    }
    case 'invalid_format':
      if (issue.format === 'email') return t('validation.email');
      return t(issue.format === 'time' ? 'validation.time' : 'validation.invalid');
    case 'invalid_type':
      if (issue.expected === 'int') return t('validation.integer');
      return t(issue.expected === 'number' ? 'validation.number' : 'validation.required');
    case 'custom':
      return t((issue.params?.messageKey as ParseKeys | undefined) ?? 'validation.invalid');
    default:
      return t('validation.invalid');
  }
}
