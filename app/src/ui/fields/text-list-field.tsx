import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Column } from '../layout';
import { Text } from '../text';
import { FieldFrame, type FieldProps } from './field';
import { TextListItem } from './text-list-item';

interface TextListFieldProps extends FieldProps<string[]> {
  /** Defaults to "Add". */
  addLabel?: string;
  /** Numbers the items, and offers "Move up" on every item but the first. */
  isOrdered?: boolean;
  getItemError?: (index: number) => string | undefined;
}

/**
 * One text box per item, and one blank box for an empty list. `value` can hold blank items, which
 * the form's schema must drop.
 */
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
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const addText = addLabel ?? t('common.add');
  const itemErrors = items.map((_, index) => getItemError?.(index));
  const hasItems = items.length > 0;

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
        {(hasItems ? items : ['']).map((item, index) => (
          <TextListItem
            key={index}
            label={`${frame.label} ${index + 1}`}
            position={isOrdered ? index + 1 : undefined}
            value={item}
            error={itemErrors[index]}
            autoFocus={index === addedIndex}
            onChange={(text) => replaceItems(index, 1, text)}
            onMoveUp={index > 0 ? () => moveItemUp(index) : undefined}
            onRemove={hasItems ? () => replaceItems(index, 1) : undefined}
          />
        ))}
        {hasItems && (
          <Button
            size="small"
            icon={Plus}
            label={addText}
            spokenLabel={`${addText}: ${frame.label}`}
            onPress={addItem}
            style={{ alignSelf: 'flex-start' }}
          />
        )}
      </Column>
    </FieldFrame>
  );
}
