import type { QuotaStatus } from '../api/assistant';
import { addDays } from '../time/local-date';
import { getLocalDate, resolveWallTime } from '../time/zone';

export const FREE_DAILY_MESSAGE_COUNT = 20;

export interface ChatQuota {
  date: string;
  usedCount: number;
}

/** The date only moves forward, so switching between zones cannot start the same date twice. */
export function advanceQuota(stored: ChatQuota | undefined, now: number, zone: string): ChatQuota {
  const today = getLocalDate(now, zone);
  return stored && stored.date >= today ? stored : { date: today, usedCount: 0 };
}

export function getQuotaStatus({ date, usedCount }: ChatQuota, zone: string): QuotaStatus {
  return {
    remainingCount: Math.max(0, FREE_DAILY_MESSAGE_COUNT - usedCount),
    resetsAt: resolveWallTime(addDays(date, 1), '00:00', zone),
  };
}
