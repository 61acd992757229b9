import { useState } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Column, Row } from '../../ui/layout';
import { createLazyComponent } from '../../ui/lazy-screen';
import { useTheme } from '../../ui/theme/theme';
import { BAR_HEIGHT, PLOT_HEIGHT, type ChartDay } from './chart-day';
import { ChartLabel } from './chart-label';

const BarPlot = createLazyComponent(async () => (await import('./bar-plot')).BarPlot);

const MAX_LABELED_DAY_COUNT = 7;
/** The library's views are pressable; `inert` keeps them out of a browser's tab order. */
const DECORATIVE_PROPS = { 'aria-hidden': true, inert: true };

function WeekdayAxis({ days }: { days: ChartDay[] }) {
  const { formatDate } = useFormatter();
  return (
    <Row gap={0}>
      {days.map(({ date }) => (
        <ChartLabel key={date} text={formatDate(date, 'shortWeekday')} style={{ flex: 1 }} />
      ))}
    </Row>
  );
}

function DateAxis({ days }: { days: ChartDay[] }) {
  const { formatDate } = useFormatter();
  const labeledDays = [days[0], days[Math.floor(days.length / 2)], days.at(-1)];
  return (
    <Row style={{ justifyContent: 'space-between' }}>
      {labeledDays.map(
        (day) => day && <ChartLabel key={day.date} text={formatDate(day.date, 'short')} />,
      )}
    </Row>
  );
}

function MaxValueRule({ label }: { label: string }) {
  return (
    <Row
      style={{
        position: 'absolute',
        bottom: BAR_HEIGHT,
        width: '100%',
        borderBottomWidth: 1,
        borderColor: useTheme().colors.divider,
      }}
    >
      <ChartLabel text={label} />
    </Row>
  );
}

export interface DayBarsProps {
  days: ChartDay[];
  maxValue: number;
  /** Names the top of the scale when there are too many bars to label each. */
  maxLabel: string;
}

/** Hidden from screen readers, which get the same values from the chart's table. */
export function DayBars({ days, maxValue, maxLabel }: DayBarsProps) {
  const [width, setWidth] = useState(0);
  const showsLabels = days.length <= MAX_LABELED_DAY_COUNT;
  return (
    <Column
      {...DECORATIVE_PROPS}
      gap={4}
      style={{ pointerEvents: 'none' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={{ height: PLOT_HEIGHT, overflow: 'hidden' }}>
        {!showsLabels && <MaxValueRule label={maxLabel} />}

        {width > 0 && (
          <BarPlot days={days} maxValue={maxValue} width={width} showsLabels={showsLabels} />
        )}
      </View>
      {showsLabels ? <WeekdayAxis days={days} /> : <DateAxis days={days} />}
    </Column>
  );
}
