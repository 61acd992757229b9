import { CARD_COLOR_NAMES } from '@steady/domain/cards/card-colors';
import { useTranslation } from 'react-i18next';
import { FieldFrame, type FieldProps } from '../../../ui/fields/field';
import { SelectionMark } from '../../../ui/fields/selection-mark';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, TARGET_SIZE, useTheme } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/touchable';
import { getCardSurfaceStyle } from '../card-surface';

export function ColorField({ value, onChange, ...frame }: FieldProps<string>) {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  return (
    <FieldFrame {...frame}>
      <Row wrap role="radiogroup" aria-label={frame.label}>
        {CARD_COLOR_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`cards.colors.${name}`)}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={[
              {
                flexGrow: 1,
                flexBasis: 88 * textScale,
                justifyContent: 'center',
                minHeight: TARGET_SIZE.small,
                borderRadius: RADIUS.control,
                borderWidth: name === value ? 2 : 1,
                borderColor: name === value ? colors.primary : colors.line,
              },
              getCardSurfaceStyle(name, colors),
            ]}
          >
            <Text centered variant="label" color="foreground">
              {t(`cards.colors.${name}`)}
            </Text>
            {name === value && <SelectionMark />}
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}
