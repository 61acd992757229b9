import type { CardGroup } from '@steady/domain/cards/card-library';
import { useTranslation } from 'react-i18next';
import { RadioRow } from '../../ui/fields/radio-row';
import { List } from '../../ui/list';
import { Sheet } from '../../ui/sheet';

interface GroupSheetProps {
  groups: CardGroup[];
  selectedId: string | null;
  onSelect: (groupId: string | null) => void;
  onClose: () => void;
}

export function GroupSheet({ groups, selectedId, onSelect, onClose }: GroupSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('cards.groups.choose')} onClose={onClose}>
      <List>
        {groups.map(({ id, name, cards }) => (
          <RadioRow
            key={id ?? ''}
            title={name}
            detail={t('cards.cardCount', { count: cards.length })}
            isSelected={id === selectedId}
            onSelect={() => {
              onSelect(id);
              onClose();
            }}
          />
        ))}
      </List>
    </Sheet>
  );
}
