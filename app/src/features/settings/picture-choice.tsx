import CircleCheck from '@lucide/icons/icons/circle-check';
import Circle from '@lucide/icons/icons/circle';
import { FieldFrame } from '../../ui/fields/field';
import { getSelectionStyle } from '../../ui/fields/selection-style';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { Picture } from '../pictures/picture';
import type { PictureName } from '../pictures/picture-names';

interface PictureChoiceProps<Value> {
  label: string;
  options: { value: Value; picture: PictureName; title: string; detail: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One choice among a few, each with a picture and what it changes. */
export function PictureChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PictureChoiceProps<Value>) {
  const { colors, isLargeText } = useTheme();
  return (
    <FieldFrame label={label}>
      <Column gap={8} role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={`${option.title}. ${option.detail}`}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                { gap: 12, padding: 16, borderRadius: RADIUS.panel },
                getSelectionStyle(isSelected, colors),
                !isLargeText && { flexDirection: 'row', alignItems: 'center' },
              ]}
            >
              <Picture picture={option.picture} size={48} />
              <Column gap={0} style={!isLargeText && { flex: 1 }}>
                <Text variant="strong">{option.title}</Text>
                <Text variant="secondary">{option.detail}</Text>
              </Column>
              <Icon
                glyph={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'line'}
                size={26}
              />
            </Touchable>
          );
        })}
      </Column>
    </FieldFrame>
  );
}
