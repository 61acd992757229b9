import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Column, Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme/theme';
import type { ChartDay } from './chart-day';
import { ChartLabel, estimateLabelWidth } from './chart-label';
import { HorizontalBar } from './horizontal-bar';

interface DayRowsProps {
  days: ChartDay[];
  maxValue: number;
  labelWidth: number;
}

/** One horizontal bar a day, for labels that are too wide to stand side by side. */
export function DayRows({ days, maxValue, labelWidth }: DayRowsProps) {
  const { formatDate } = useFormatter();
  const formatWeekday = ({ date }: ChartDay) => formatDate(date, 'shortWeekday');
  const weekdayWidth = estimateLabelWidth(days.map(formatWeekday), useTheme().textScale);
  return (
    <Column gap={0}>
      {days.map((day) => (
        <Row key={day.date}>
          <ChartLabel
            text={formatWeekday(day)}
            style={{ minWidth: weekdayWidth, textAlign: 'left' }}
          />
          <View style={{ flex: 1 }}>
            {day.value !== null && <HorizontalBar fraction={day.value / maxValue} />}
          </View>
          <ChartLabel text={day.label} style={{ minWidth: labelWidth, textAlign: 'right' }} />
        </Row>
      ))}
    </Column>
  );
}
