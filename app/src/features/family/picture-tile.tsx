import type { ReactNode } from 'react';
import { SelectionMark } from '../../ui/fields/selection-mark';
import { getSelectionStyle } from '../../ui/fields/selection-style';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';

export const TILE_PICTURE_SIZE = 80;
const MIN_TILE_WIDTH = 120;

interface PictureTileProps {
  title: string;
  detail?: string | null;
  picture: ReactNode;
  /** Makes the tile one of a set of radio buttons. */
  isSelected?: boolean;
  onPress: () => unknown;
}

/** A control that can be found by its picture alone. */
export function PictureTile({ title, detail, picture, isSelected, onPress }: PictureTileProps) {
  const { colors, textScale } = useTheme();
  return (
    <Touchable
      label={detail ? `${title}, ${detail}` : title}
      {...(isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected })}
      onPress={onPress}
      style={{
        flexGrow: 1,
        flexBasis: '40%',
        minWidth: MIN_TILE_WIDTH * textScale,
        alignItems: 'center',
        gap: 4,
        padding: 12,
        borderRadius: RADIUS.panel,
        ...getSelectionStyle(isSelected, colors),
      }}
    >
      {picture}
      <Text centered variant="strong">
        {title}
      </Text>
      {!!detail && (
        <Text centered variant="secondary">
          {detail}
        </Text>
      )}
      {isSelected && <SelectionMark />}
    </Touchable>
  );
}

export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap={12} style={{ alignItems: 'stretch' }}>
      {children}
    </Row>
  );
}
