import type { CardGroup } from '@steady/domain/cards/card-library';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { FieldFrame, type FieldProps } from '../../../ui/fields/field';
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
      <Button
        label={name}
        spokenLabel={`${frame.label}: ${name}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <GroupSheet groups={groups} onSelect={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </FieldFrame>
  );
}
