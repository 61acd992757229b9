import { buildCardEdit, reorderItems } from '@steady/domain/cards/card-edits';
import type { CardLibrary } from '@steady/domain/cards/card-library';
import type { Card } from '@steady/domain/cards/starter-cards';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../../data/subject/subject';
import { Panel, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { ListScreen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { Picture } from '../../pictures/picture';
import { GroupSelector } from '../group-selector';
import { LibraryGate } from '../library-gate';
import { useSelectedGroup } from '../use-selected-group';
import { MoveButtons } from './move-buttons';

function ReorderList({ library }: { library: CardLibrary }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const { cards } = useSelectedGroup(library).group;

  const renderItem = ({ item: card, index }: { item: Card; index: number }) => (
    <Panel gap={8} style={{ paddingVertical: 12 }}>
      <Row gap={12}>
        {card.picture && <Picture picture={card.picture} size={40} />}
        <Text variant="strong">{`${index + 1}. ${card.text}`}</Text>
      </Row>
      <MoveButtons
        itemName={card.text}
        index={index}
        itemCount={cards.length}
        onMove={(toIndex) => writeEdits(reorderItems(cards, index, toIndex).map(buildCardEdit))}
      />
    </Panel>
  );

  return (
    <ListScreen title={t('cards.reorder.title')} list={{ data: cards, renderItem }}>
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
