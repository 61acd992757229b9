import { buildCardEdit, reorderItems } from '@steady/domain/cards/card-edits';
import type { CardLibrary } from '@steady/domain/cards/card-library';
import type { Card } from '@steady/domain/cards/starter-cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSubject } from '../../../data/subject/subject';
import { ListRow, ListSegment } from '../../../ui/list';
import { Notice } from '../../../ui/notice';
import { ListScreen } from '../../../ui/screen';
import { Picture } from '../../pictures/picture';
import { GroupSelector } from '../group-selector';
import { LibraryGate } from '../library-gate';
import { useSelectedGroup } from '../use-selected-group';
import { MoveButtons } from './move-buttons';

function ReorderList({ library }: { library: CardLibrary }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const { cards } = useSelectedGroup(library).group;
  const [expandedId, setExpandedId] = useState<string | null>(null);

  const renderItem = ({ item: card, index }: { item: Card; index: number }) => (
    <ListSegment isFirst={index === 0} isLast={index === cards.length - 1}>
      <ListRow
        title={`${index + 1}. ${card.text}`}
        leading={<Picture picture={card.picture} size={40} />}
        isExpanded={card.id === expandedId}
        onPress={() => setExpandedId(card.id === expandedId ? null : card.id)}
      />
      {card.id === expandedId && (
        <View style={{ paddingBottom: 16 }}>
          <MoveButtons
            itemName={card.text}
            index={index}
            itemCount={cards.length}
            onMove={(toIndex) => writeEdits(reorderItems(cards, index, toIndex).map(buildCardEdit))}
          />
        </View>
      )}
    </ListSegment>
  );

  return (
    <ListScreen
      isJoined
      title={t('cards.reorder.title')}
      subtitle={t('cards.reorder.hint')}
      list={{ data: cards, renderItem }}
    >
      <GroupSelector library={library} />
      {cards.length === 0 && <Notice tone="surface" title={t('cards.emptyGroup')} />}
    </ListScreen>
  );
}

export function ReorderScreen() {
  const { t } = useTranslation();
  return (
    <LibraryGate title={t('cards.reorder.title')}>
      {(library) => <ReorderList library={library} />}
    </LibraryGate>
  );
}
