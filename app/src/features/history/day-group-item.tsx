import { getValueAt } from '@steady/domain/schedule/timeline';
import { getLocalDate } from '@steady/domain/time/zone';
import type { ReactNode } from 'react';
import { useZones } from '../../data/subject/subject-provider';
import { ListSegment } from '../../ui/list';
import { Text } from '../../ui/text';
import { useDayFormatter } from '../health/use-day-formatter';

interface DayGroupItemProps {
  /** Sorted by `at`. */
  items: readonly { at: number }[];
  index: number;
  children: ReactNode;
}

/** An item of a `ListScreen` with `isJoined`. The items of one day share a heading and a surface. */
export function DayGroupItem({ items, index, children }: DayGroupItemProps) {
  const zones = useZones();
  const { formatDay } = useDayFormatter();
  const [previousDate, date, nextDate] = [items[index - 1], items[index], items[index + 1]].map(
    (item) => item && getLocalDate(item.at, getValueAt(zones, item.at)),
  );
  const isFirst = date !== previousDate;
  return (
    <>
      {isFirst && date !== undefined && (
        <Text
          variant="label"
          headingLevel={2}
          style={[{ paddingBottom: 8 }, index > 0 && { paddingTop: 16 }]}
        >
          {formatDay(date)}
        </Text>
      )}
      <ListSegment isFirst={isFirst} isLast={date !== nextDate}>
        {children}
      </ListSegment>
    </>
  );
}
