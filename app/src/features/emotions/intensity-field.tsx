import { INTENSITIES, type Intensity } from '@steady/domain/entities/emotions';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FieldFrame, type FieldProps } from '../../ui/fields/field';
import { Text } from '../../ui/text';
import { RADIUS, TARGET_SIZE, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { getIntensityWord } from './describe-entry';

/** Below this width at the normal text size, five words do not fit side by side. */
const MIN_WIDTH_FOR_ROW = 355;
/** Wraps "Very mild" before it touches the outline. */
const MAX_WORD_WIDTH = 62;

export function IntensityField({ value, onChange, ...frame }: FieldProps<Intensity | null>) {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const isRow = useWindowDimensions().width / textScale >= MIN_WIDTH_FOR_ROW;

  function renderOption(intensity: Intensity) {
    const isSelected = intensity === value;
    const word = getIntensityWord(intensity, t);
    const color = isSelected ? 'onAccent' : 'foreground';
    return (
      <Touchable
        key={intensity}
        role="radio"
        label={`${intensity} ${word}`}
        aria-checked={isSelected}
        onPress={() => onChange(intensity)}
        style={[
          {
            alignItems: 'center',
            minHeight: TARGET_SIZE.small,
            paddingVertical: 8,
            borderRadius: RADIUS.control,
            borderWidth: 1,
            borderColor: isSelected ? colors.primary : colors.line,
            backgroundColor: isSelected ? colors.primary : colors.surface,
          },
          isRow ? { flex: 1 } : { flexDirection: 'row', gap: 12, paddingHorizontal: 16 },
        ]}
      >
        <Text variant="heading" color={color}>
          {intensity}
        </Text>
        <Text
          centered
          variant="secondary"
          color={color}
          style={isRow && { maxWidth: MAX_WORD_WIDTH * textScale }}
        >
          {word}
        </Text>
      </Touchable>
    );
  }

  return (
    <FieldFrame {...frame}>
      <View
        role="radiogroup"
        aria-label={frame.label}
        style={{ gap: 4, flexDirection: isRow ? 'row' : 'column' }}
      >
        {INTENSITIES.map(renderOption)}
      </View>
    </FieldFrame>
  );
}
