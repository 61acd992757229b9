import Check from '@lucide/icons/icons/check';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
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
            borderWidth: 1,
            borderColor: isSelected ? colors.primary : colors.line,
            backgroundColor: isSelected ? colors.primary : colors.surface,
          }}
        >
          <Picture picture={picture} size={44} />
          <Text centered variant="secondary" color={isSelected ? 'onAccent' : 'foreground'}>
            {label}
          </Text>
          {isSelected && (
            <View style={{ position: 'absolute', top: 8, right: 8 }}>
              <Icon glyph={Check} size={18} color="onAccent" />
            </View>
          )}
        </Touchable>
      ))}
    </Row>
  );
}
