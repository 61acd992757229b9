import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../ui/fields/segmented-tabs';

export const DEFAULT_DAY_COUNT = 7;

interface PeriodTabsProps {
  dayCounts?: number[];
  value: number;
  onChange: (dayCount: number) => void;
}

export function PeriodTabs({ dayCounts = [7, 30], value, onChange }: PeriodTabsProps) {
  const { t } = useTranslation();
  return (
    <SegmentedTabs
      label={t('insights.period')}
      options={dayCounts.map((count) => ({ value: count, label: t('insights.days', { count }) }))}
      value={value}
      onChange={onChange}
    />
  );
}
