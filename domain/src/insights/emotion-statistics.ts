import type { EmotionEntry } from '../entities/emotions';
import { groupBy } from '../group-by';
import { countTags, type TagCount } from '../tags';
import { listDates, type Period } from '../time/local-date';

export interface MeanIntensity {
  /** To one decimal. Null with no rated entry: a gap, not a zero. */
  mean: number | null;
  entryCount: number;
}

export function computeMeanIntensity(entries: readonly EmotionEntry[]): MeanIntensity {
  const intensities = entries.flatMap(({ intensity }) => intensity ?? []);
  const entryCount = intensities.length;
  const total = intensities.reduce((sum, intensity) => sum + intensity, 0);
  return { entryCount, mean: entryCount ? Math.round((10 * total) / entryCount) / 10 : null };
}

export function computeDailyIntensities(entries: readonly EmotionEntry[], period: Period) {
  const entriesByDate = groupBy(entries, ({ date }) => date);
  return listDates(period).map((date) => ({
    date,
    ...computeMeanIntensity(entriesByDate.get(date) ?? []),
  }));
}

/** Most frequent first. */
export function countTriggers(entries: readonly EmotionEntry[]): TagCount[] {
  return countTags(entries.map(({ trigger }) => trigger)).sort((a, b) => b.count - a.count);
}
