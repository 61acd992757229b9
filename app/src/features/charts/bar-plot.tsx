import { BarChart } from 'react-native-gifted-charts';
import { useTheme } from '../../ui/theme/theme';
import { BAR_HEIGHT, MIN_BAR_LENGTH, type ChartDay } from './chart-day';
import { ChartLabel } from './chart-label';

const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_RATIO = 0.64;

interface BarPlotProps {
  days: ChartDay[];
  maxValue: number;
  width: number;
  /** Includes the label above the tallest bar. */
  height: number;
  showsLabels: boolean;
}

/** The only importer of the chart library, so that the library stays in one lazy chunk. */
export function BarPlot({ days, maxValue, width, height, showsLabels }: BarPlotProps) {
  const { colors } = useTheme();
  const slotWidth = width / days.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const spacing = slotWidth - barWidth;
  const zeroBarValue = (maxValue * MIN_BAR_LENGTH) / BAR_HEIGHT;
  const bars = days.map(({ value, label }) => ({
    value: Math.max(value ?? 0, zeroBarValue),
    frontColor: value === null ? 'transparent' : colors.primary,
    topLabelComponent: () => showsLabels && <ChartLabel text={label} />,
  }));
  // The library applies `initialSpacing` twice in a browser, so an unseen bar makes the margin.
  const margin = { value: 0, frontColor: 'transparent', barWidth: spacing / 2, spacing: 0 };

  return (
    <BarChart
      data={[margin, ...bars]}
      maxValue={maxValue}
      width={width}
      height={BAR_HEIGHT}
      yAxisExtraHeight={height - BAR_HEIGHT}
      barWidth={barWidth}
      barBorderRadius={barWidth / 4}
      spacing={spacing}
      initialSpacing={0}
      endSpacing={0}
      topLabelContainerStyle={{ width: 2 * slotWidth, left: barWidth / 2 - slotWidth }}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      xAxisLabelsHeight={0}
      hideAxesAndRules
      disablePress
      disableScroll
    />
  );
}
