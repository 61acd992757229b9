import type { FamilyUsage, SeatUsage } from '@steady/domain/api/plans';
import type { TFunction } from 'i18next';

/** The count can exceed the limit through Family seats, or after a plan has expired. */
export function describeCaregiverUsage(
  { caregiverCount, caregiverLimit }: SeatUsage,
  t: TFunction,
): string {
  return caregiverCount > caregiverLimit
    ? t('plans.seats.overLimit', { used: caregiverCount })
    : t('plans.seats.caregiverUsage', { used: caregiverCount, count: caregiverLimit });
}

export function describeFamilyUsage({ usedCount, capacity }: FamilyUsage, t: TFunction): string {
  return t('plans.seats.familyUsage', { used: usedCount, limit: capacity });
}
