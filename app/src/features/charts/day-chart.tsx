import Table from '@lucide/icons/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import type { ChartDay } from './chart-day';
import { DayBars, type DayBarsProps } from './day-bars';

function DayTable({ title, days }: { title: string; days: ChartDay[] }) {
  const { formatDate } = useFormatter();
  const rowStyle = {
    justifyContent: 'space-between',
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: useTheme().colors.divider,
  } as const;
  return (
    <View role="table" aria-label={title}>
      {days.map(({ date, description }) => (
        <Row key={date} wrap role="row" gap={4} style={rowStyle}>
          <Text role="rowheader" variant="label">
            {formatDate(date)}
          </Text>
          <Text role="cell" variant="secondary" color="foreground">
            {description}
          </Text>
        </Row>
      ))}
    </View>
  );
}

/** One bar a day, and the same values as a table. */
export function DayChart({ title, ...barsProps }: DayBarsProps & { title: string }) {
  const { t } = useTranslation();
  const [isTableOpen, setIsTableOpen] = useState(false);
  const toggleLabel = t(isTableOpen ? 'insights.hideTable' : 'insights.showTable');
  return (
    <Column gap={0} style={{ marginBottom: -12 }}>
      <DayBars {...barsProps} />
      <Button
        size="small"
        variant="plain"
        icon={Table}
        label={toggleLabel}
        spokenLabel={`${toggleLabel}: ${title}`}
        aria-expanded={isTableOpen}
        onPress={() => setIsTableOpen(!isTableOpen)}
        style={{ alignSelf: 'flex-start', marginLeft: -12 }}
      />
      {isTableOpen && <DayTable title={title} days={barsProps.days} />}
    </Column>
  );
}
