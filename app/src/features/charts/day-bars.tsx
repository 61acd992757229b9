import { useState } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Column, Row } from '../../ui/layout';
import { createLazyComponent } from '../../ui/lazy-screen';
import { useTheme } from '../../ui/theme/theme';
import { BAR_HEIGHT, type ChartDay } from './chart-day';
import { ChartLabel, estimateLabelWidth, getLabelHeight } from './chart-label';
import { DayRows } from './day-rows';

const BarPlot = createLazyComponent(async () => (await import('./bar-plot')).BarPlot);

const MAX_LABELED_DAY_COUNT = 7;
const LABEL_GAP = 4;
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
  const middleDay = useTheme().isLargeText ? undefined : days[Math.floor(days.length / 2)];
  const labeledDays = [days[0], middleDay, days.at(-1)];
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

function DayColumns({ days, maxValue, maxLabel, width }: DayBarsProps & { width: number }) {
  const height = BAR_HEIGHT + getLabelHeight(useTheme().textScale) + LABEL_GAP;
  const showsLabels = days.length <= MAX_LABELED_DAY_COUNT;
  return (
    <Column gap={LABEL_GAP}>
      <View style={{ height, overflow: 'hidden' }}>
        {!showsLabels && <MaxValueRule label={maxLabel} />}
        {width > 0 && (
          <BarPlot
            days={days}
            maxValue={maxValue}
            width={width}
            height={height}
            showsLabels={showsLabels}
          />
        )}
      </View>
      {showsLabels ? <WeekdayAxis days={days} /> : <DateAxis days={days} />}
    </Column>
  );
}

/** Hidden from screen readers, which get the same values from the chart's table. */
export function DayBars(props: DayBarsProps) {
  const { days, maxValue } = props;
  const { textScale, isLargeText } = useTheme();
  const [width, setWidth] = useState(0);
  const labelWidth = estimateLabelWidth(
    days.map(({ label }) => label),
    textScale,
  );
  const areColumnsTooNarrow = isLargeText || (width > 0 && width / days.length < labelWidth);
  return (
    <View
      {...DECORATIVE_PROPS}
      style={{ pointerEvents: 'none' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {days.length <= MAX_LABELED_DAY_COUNT && areColumnsTooNarrow ? (
        <DayRows days={days} maxValue={maxValue} labelWidth={labelWidth} />
      ) : (
        <DayColumns {...props} width={width} />
      )}
    </View>
  );
}
