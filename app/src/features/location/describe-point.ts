import type { LocationPoint } from '@steady/domain/entities/location';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steady/domain/time/clock';
import type { TFunction } from 'i18next';
import { joinDetails } from '../../i18n/join-details';

export function describeDistance(meters: number, t: TFunction): string {
  return meters < 1000
    ? t('location.meters', { value: Math.max(1, Math.round(meters)) })
    : t('location.kilometers', { value: Math.round(meters / 100) / 10 });
}

function describeAge(ageMs: number, t: TFunction): string {
  if (ageMs < MINUTE_MS) return t('location.justNow');
  if (ageMs < HOUR_MS) return t('location.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('location.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return t('location.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}

/** The age and the accuracy, so an old or rough point is never taken for where someone is now. */
export function describePoint({ at, accuracyM }: LocationPoint, now: number, t: TFunction): string {
  const accuracy =
    accuracyM === null
      ? t('location.unknownAccuracy')
      : t('location.accuracy', { distance: describeDistance(accuracyM, t) });
  return joinDetails(describeAge(now - at, t), accuracy);
}
