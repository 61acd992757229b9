import type { CardGroup } from '@steady/domain/cards/card-library';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame, type FieldProps } from '../../../ui/fields/field';
import { SelectBox } from '../../../ui/fields/select-box';
import { GroupSheet } from '../group-sheet';

/** A sheet, because an import can add hundreds of groups. */
export function GroupField({
  groups,
  value,
  onChange,
  ...frame
}: FieldProps<string | null> & { groups: CardGroup[] }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = groups.find(({ id }) => id === value)?.name ?? t('cards.groups.choose');
  return (
    <FieldFrame {...frame}>
      <SelectBox
        label={frame.label}
        valueText={name}
        error={frame.error}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <GroupSheet
          groups={groups}
          selectedId={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
