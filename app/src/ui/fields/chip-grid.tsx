import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../theme/theme';
import type { ChoiceOption } from './chip';
import { countChipColumns } from './chip-columns';

const SCREEN_PADDING = 32;
const MAX_ROW_WIDTH = 648;
const GAP = 8;
/** Under 100, so that rounding never wraps a row's last cell. */
const ROW_PERCENT = 99.9;

interface ChipGridProps<Value> {
  role: 'radiogroup' | 'group';
  label: string;
  options: readonly ChoiceOption<Value>[];
  children: (option: ChoiceOption<Value>) => ReactNode;
}

/** Columns of equal width. A long label still gets the width it needs. */
export function ChipGrid<Value>({ role, label, options, children }: ChipGridProps<Value>) {
  const { textScale } = useTheme();
  const rowWidth = Math.min(useWindowDimensions().width - SCREEN_PADDING, MAX_ROW_WIDTH);
  const labels = options.map((option) => option.label);
  const columnCount = countChipColumns(labels, rowWidth, textScale);
  const columnPercent = ROW_PERCENT / columnCount;
  const emptyCellCount = Math.ceil(options.length / columnCount) * columnCount - options.length;

  return (
    <View
      role={role}
      aria-label={label}
      style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 }}
    >
      {options.map((option) => (
        <View
          key={String(option.value)}
          style={{ flexGrow: 1, minWidth: `${columnPercent}%`, maxWidth: '100%', padding: GAP / 2 }}
        >
          {children(option)}
        </View>
      ))}
      <View style={{ width: `${emptyCellCount * columnPercent}%` }} />
    </View>
  );
}
