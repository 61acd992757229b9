import { SelectionMark } from '../../ui/fields/selection-mark';
import { getSelectionStyle } from '../../ui/fields/selection-style';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, TARGET_SIZE, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { Picture } from '../pictures/picture';
import type { PictureName } from '../pictures/picture-names';

/** Fits "Overwhelmed", the longest word, at the normal text size. */
const MIN_TILE_WIDTH = 104;

interface PictureChoicesProps<Value> {
  label: string;
  role: 'radio' | 'checkbox';
  options: { value: Value; label: string; picture: PictureName; isSelected: boolean }[];
  onPress: (value: Value) => void;
}

/** A grid of at most three columns, and fewer where the labels need more width. */
export function PictureChoices<Value extends string>({
  label: groupLabel,
  role,
  options,
  onPress,
}: PictureChoicesProps<Value>) {
  const { colors, textScale } = useTheme();
  return (
    <Row
      wrap
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={groupLabel}
      style={{ alignItems: 'stretch' }}
    >
      {options.map(({ value, label, picture, isSelected }) => (
        <Touchable
          key={value}
          role={role}
          label={label}
          aria-checked={isSelected}
          onPress={() => onPress(value)}
          style={{
            flexGrow: 1,
            flexBasis: '30%',
            minWidth: MIN_TILE_WIDTH * textScale,
            minHeight: TARGET_SIZE.large,
            alignItems: 'center',
            gap: 4,
            paddingVertical: 12,
            borderRadius: RADIUS.control,
            ...getSelectionStyle(isSelected, colors),
          }}
        >
          <Picture picture={picture} size={44} />
          <Text centered variant="secondary" color="foreground">
            {label}
          </Text>
          {isSelected && <SelectionMark />}
        </Touchable>
      ))}
    </Row>
  );
}
