import type { CardGroup } from '@steady/domain/cards/card-library';
import { useTranslation } from 'react-i18next';
import { List, ListRow } from '../../ui/list';
import { Sheet } from '../../ui/sheet';

interface GroupSheetProps {
  groups: CardGroup[];
  onSelect: (groupId: string | null) => void;
  onClose: () => void;
}

export function GroupSheet({ groups, onSelect, onClose }: GroupSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('cards.groups.choose')} onClose={onClose}>
      <List>
        {groups.map(({ id, name, cards }) => (
          <ListRow
            key={id ?? ''}
            title={name}
            detail={t('cards.cardCount', { count: cards.length })}
            onPress={() => {
              onSelect(id);
              onClose();
            }}
          />
        ))}
      </List>
    </Sheet>
  );
}
