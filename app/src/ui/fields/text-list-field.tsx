import ArrowUp from '@lucide/icons/icons/arrow-up';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { useTheme } from '../theme/theme';
import { FieldFrame, type FieldProps } from './field';
import { TextBox } from './text-field';

interface TextListFieldProps extends FieldProps<string[]> {
  /** Defaults to "Add". */
  addLabel?: string;
  /** Offers "Move up" on every item but the first. */
  isOrdered?: boolean;
  getItemError?: (index: number) => string | undefined;
}

/** One text box per item. `value` can hold blank items, which the form's schema must drop. */
export function TextListField({
  value: items,
  onChange,
  hint,
  addLabel,
  isOrdered,
  getItemError,
  ...frame
}: TextListFieldProps) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const addText = addLabel ?? t('common.add');
  const itemErrors = items.map((_, index) => getItemError?.(index));

  const replaceItems = (start: number, count: number, ...replacements: string[]) =>
    onChange([...items.slice(0, start), ...replacements, ...items.slice(start + count)]);
  const moveItemUp = (index: number) =>
    replaceItems(index - 1, 2, ...items.slice(index - 1, index + 1).reverse());
  function addItem(): void {
    setAddedIndex(items.length);
    onChange([...items, '']);
  }

  return (
    <FieldFrame {...frame} error={itemErrors.some(Boolean) ? undefined : frame.error}>
      <Column gap={8}>
        {!!hint && <Text variant="secondary">{hint}</Text>}
        {items.map((item, index) => {
          const itemLabel = `${frame.label} ${index + 1}`;
          const error = itemErrors[index];
          return (
            <Row key={index} wrap gap={4} style={{ justifyContent: 'flex-end' }}>
              <Column gap={4} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 * textScale }}>
                <TextBox
                  label={itemLabel}
                  value={item}
                  error={error}
                  autoFocus={index === addedIndex}
                  onChange={(text) => replaceItems(index, 1, text)}
                />
                {!!error && (
                  <Text role="alert" variant="label" color="help">
                    {error}
                  </Text>
                )}
              </Column>
              <Row wrap gap={0} style={isOrdered && { width: '100%', justifyContent: 'flex-end' }}>
                {isOrdered && index > 0 && (
                  <Button
                    size="small"
                    variant="plain"
                    icon={ArrowUp}
                    label={t('common.moveUp')}
                    spokenLabel={`${t('common.moveUp')}: ${itemLabel}`}
                    onPress={() => moveItemUp(index)}
                  />
                )}
                <Button
                  size="small"
                  variant="plain"
                  label={t('common.remove')}
                  spokenLabel={`${t('common.remove')}: ${itemLabel}`}
                  onPress={() => replaceItems(index, 1)}
                />
              </Row>
            </Row>
          );
        })}
        <Button
          size="small"
          icon={Plus}
          label={addText}
          spokenLabel={`${addText}: ${frame.label}`}
          onPress={addItem}
          style={{ alignSelf: 'flex-start' }}
        />
      </Column>
    </FieldFrame>
  );
}
