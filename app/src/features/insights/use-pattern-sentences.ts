import { findPatterns, PATTERN_DAY_COUNT } from '@steady/domain/insights/patterns';
import { toRecordRange } from '@steady/domain/records/range';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { useTranslation } from 'react-i18next';
import { mapRead, type Read } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';
import { useZones } from '../../data/subject/subject-provider';
import { useSubjectDay } from '../../data/subject/use-now';
import { useFormatter } from '../../i18n/use-formatter';
import { describePattern } from './describe-pattern';

/** The subject's patterns of the last 30 days, strongest first. */
export function usePatternSentences(): Read<string[]> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const zones = useZones();
  const range = toRecordRange(getPeriodEndingOn(useSubjectDay().today, PATTERN_DAY_COUNT));
  const read = useRecordQuery(['patterns', range, zones], async (reader) => {
    const [entries, sessions] = await Promise.all([
      reader.list('emotionEntry', range),
      reader.list('calmSession', range),
    ]);
    return findPatterns(entries, sessions, zones);
  });
  return mapRead(read, (patterns) =>
    patterns.map((pattern) => describePattern(pattern, t, formatter)),
  );
}
