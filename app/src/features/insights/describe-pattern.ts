import type { Pattern } from '@steady/domain/insights/patterns';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';

/** States the counts on both sides of the comparison, and never a cause. */
export function describePattern(pattern: Pattern, t: TFunction, formatter: Formatter): string {
  const { groupMatchCount, groupSize, otherMatchCount, otherSize } = pattern;
  const ratios = {
    group: t('insights.ratio', { numerator: groupMatchCount, denominator: groupSize }),
    others: t('insights.ratio', { numerator: otherMatchCount, denominator: otherSize }),
  };
  if (pattern.kind === 'calming') {
    const activity = t(`calm.${pattern.activity}.title`);
    return t('insights.patterns.calming', { ...ratios, activity });
  }

  const { kind, value } = pattern.factor;
  const values = { ...ratios, entries: t(`insights.patterns.entries.${pattern.outcome}`) };
  switch (kind) {
    case 'dayPart':
      return t('insights.patterns.dayPart', { ...values, name: t(`insights.dayParts.${value}`) });
    case 'weekday':
      return t('insights.patterns.weekday', { ...values, name: formatter.formatWeekday(value) });
    default:
      return t(`insights.patterns.${kind}`, { ...values, name: value });
  }
}
