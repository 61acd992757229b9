import type { LocationPoint } from '@steady/domain/entities/location';
import type { TFunction } from 'i18next';
import { describeAge } from '../../i18n/describe-age';
import { joinDetails } from '../../i18n/join-details';

export function describeDistance(meters: number, t: TFunction): string {
  return meters < 1000
    ? t('location.meters', { value: Math.max(1, Math.round(meters)) })
    : t('location.kilometers', { value: Math.round(meters / 100) / 10 });
}

/** The age and the accuracy, so an old or rough point is never taken for where someone is now. */
export function describePoint({ at, accuracyM }: LocationPoint, now: number, t: TFunction): string {
  const accuracy =
    accuracyM === null
      ? t('location.unknownAccuracy')
      : t('location.accuracy', { distance: describeDistance(accuracyM, t) });
  return joinDetails(describeAge(now - at, t), accuracy);
}
