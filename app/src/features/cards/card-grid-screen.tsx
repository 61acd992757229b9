import type { Card } from '@steady/domain/cards/starter-cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Column } from '../../ui/layout';
import { ScreenFrame } from '../../ui/screen';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { ActionBar, type BarAction } from './action-bar';
import { CardTile } from './card-tile';

const SCREEN_PADDING = 16;
const CELL_PADDING = 6;
const MIN_CELL_WIDTH = 150;
const MAX_COLUMN_COUNT = 4;
/** A row's height, plus its share of the header and the bars. */
const WINDOW_HEIGHT_PER_ROW = 200;

interface CardGridScreenProps {
  title: string;
  subtitle?: string;
  kind: 'tab' | 'page';
  /** A new value scrolls back to the top. */
  groupId: string | null;
  cards: Card[];
  onPressCard: (card: Card) => void;
  actions: BarAction[];
  /** Goes above the cards. */
  children: ReactNode;
}

/** The virtualized grid of Cards and of its edit mode, which keeps every card in the same cell. */
export function CardGridScreen({
  groupId,
  cards,
  onPressCard,
  actions,
  children,
  ...frameProps
}: CardGridScreenProps) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { width, height } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_CELL_WIDTH * textScale));
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);

  const formatLabel = ({ text, linkedGroupId, isHidden }: Card) =>
    [text, linkedGroupId && t('cards.opensGroup'), isHidden && t('cards.hidden')]
      .filter(Boolean)
      .join(', ');

  const renderCell = ({ item: card }: { item: Card }) => (
    <View style={{ width: `${100 / columnCount}%`, padding: CELL_PADDING }}>
      <Touchable
        label={formatLabel(card)}
        onPress={() => onPressCard(card)}
        style={{ flexGrow: 1, borderRadius: RADIUS.panel }}
      >
        <CardTile card={card} />
      </Touchable>
    </View>
  );

  return (
    <ScreenFrame width="full" {...frameProps}>
      {(heading) => (
        <>
          <FlatList
            // FlatList cannot change its column count while it is mounted.
            key={`${columnCount} ${groupId}`}
            data={cards}
            numColumns={columnCount}
            initialNumToRender={Math.round(height / WINDOW_HEIGHT_PER_ROW)}
            windowSize={5}
            renderItem={renderCell}
            contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING - CELL_PADDING }}
            ListHeaderComponent={
              <Column style={{ padding: CELL_PADDING }}>
                {heading}
                {children}
              </Column>
            }
          />
          <ActionBar actions={actions} />
        </>
      )}
    </ScreenFrame>
  );
}
