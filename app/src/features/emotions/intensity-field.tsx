import { INTENSITIES, type Intensity } from '@steady/domain/entities/emotions';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FieldFrame, type FieldProps } from '../../ui/fields/field';
import { SelectionMark } from '../../ui/fields/selection-mark';
import { getSelectionStyle } from '../../ui/fields/selection-style';
import { Text } from '../../ui/text';
import { RADIUS, TARGET_SIZE, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { getIntensityWord } from './describe-entry';

/** Below this width at the normal text size, five words do not fit side by side. */
const MIN_WIDTH_FOR_ROW = 355;
/** Wraps "Very mild" before it touches the outline. */
const MAX_WORD_WIDTH = 62;
const BAR_STEP_HEIGHT = 5;

/** One rising bar for each level, for someone who reads neither the digit nor the word. */
function IntensityBars({ intensity, color }: { intensity: Intensity; color: string }) {
  const height = INTENSITIES.length * BAR_STEP_HEIGHT;
  return (
    <View
      aria-hidden
      style={{
        height,
        width: 33,
        gap: 2,
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'center',
      }}
    >
      {INTENSITIES.slice(0, intensity).map((level) => (
        <View
          key={level}
          style={{
            width: 5,
            height: level * BAR_STEP_HEIGHT,
            borderRadius: 2,
            backgroundColor: color,
          }}
        />
      ))}
    </View>
  );
}

export function IntensityField({ value, onChange, ...frame }: FieldProps<Intensity | null>) {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const isRow = useWindowDimensions().width / textScale >= MIN_WIDTH_FOR_ROW;

  function renderOption(intensity: Intensity) {
    const isSelected = intensity === value;
    const word = getIntensityWord(intensity, t);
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
            ...getSelectionStyle(isSelected, colors),
          },
          isRow ? { flex: 1 } : { flexDirection: 'row', gap: 12, paddingHorizontal: 16 },
        ]}
      >
        <IntensityBars intensity={intensity} color={colors.primary} />
        <Text variant="heading">{intensity}</Text>
        <Text
          centered
          variant="secondary"
          color="foreground"
          style={isRow && { maxWidth: MAX_WORD_WIDTH * textScale }}
        >
          {word}
        </Text>
        {isSelected && <SelectionMark />}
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
