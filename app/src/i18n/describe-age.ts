import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steady/domain/time/clock';
import type { TFunction } from 'i18next';

export function describeAge(ageMs: number, t: TFunction): string {
  if (ageMs < MINUTE_MS) return t('common.age.justNow');
  if (ageMs < HOUR_MS) return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
}
