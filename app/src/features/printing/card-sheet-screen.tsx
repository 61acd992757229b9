import type { CardGroup } from '@steady/domain/cards/card-library';
import { findStarterName, type Card } from '@steady/domain/cards/starter-cards';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/fields/choice-field';
import { ReadView } from '../../ui/read-view';
import { useCardLibrary } from '../cards/use-card-library';
import { DocumentScreen } from './document-screen';
import { CARD_SIZES, renderCardSheet, type CardSize } from './documents/card-sheet';
import { SectionsField } from './sections-field';
import type { RenderDocument } from './use-build-print-job';

function listVisibleCards({ cards }: CardGroup): Card[] {
  return cards.filter(({ isHidden }) => !isHidden);
}

/** A starter card's words are built in, so they can follow the document's language. */
function translateCard(card: Card, t: TFunction): Card {
  const starterName = card.usesStarterText && findStarterName(card.id);
  return starterName ? { ...card, text: t(`cards.starters.${starterName}`) } : card;
}

export function CardSheetScreen() {
  const { t } = useTranslation();
  const { library, read } = useCardLibrary();
  const [groupIds, setGroupIds] = useState([library.groups[0].id]);
  const [size, setSize] = useState<CardSize>('medium');
  const cards = library.groups.filter(({ id }) => groupIds.includes(id)).flatMap(listVisibleCards);
  const renderDocument: RenderDocument = (context) =>
    renderCardSheet(
      cards.map((card) => translateCard(card, context.t)),
      size,
      context,
    );

  return (
    <DocumentScreen
      title={t('printing.cards.title')}
      renderDocument={read.status === 'ready' && cards.length > 0 ? renderDocument : null}
    >
      <ChoiceField
        label={t('printing.cards.size')}
        options={CARD_SIZES.map((value) => ({ value, label: t(`printing.cards.sizes.${value}`) }))}
        value={size}
        onChange={setSize}
      />
      <ReadView read={read}>
        {({ groups }) => (
          <SectionsField
            options={groups.map((group) => ({
              value: group.id,
              label: group.name,
              hint: t('printing.cards.cardCount', { count: listVisibleCards(group).length }),
            }))}
            value={groupIds}
            onChange={setGroupIds}
          />
        )}
      </ReadView>
    </DocumentScreen>
  );
}
