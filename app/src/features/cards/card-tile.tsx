import type { Card } from '@steady/domain/cards/starter-cards';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { Picture } from '../pictures/picture';
import { getCardSurfaceStyle } from './card-surface';

type TileContent = Pick<Card, 'text' | 'color' | 'picture'> & Partial<Card>;

export function CardTile({ card }: { card: TileContent }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        {
          flexGrow: 1,
          alignItems: 'center',
          justifyContent: 'center',
          gap: 8,
          minHeight: 152,
          padding: 12,
          borderRadius: RADIUS.panel,
        },
        getCardSurfaceStyle(card.color, colors),
      ]}
    >
      {card.picture && (
        <Picture picture={card.picture} size={card.picture.kind === 'image' ? 96 : 64} />
      )}
      <Text centered variant="strong">
        {card.text}
      </Text>
      {!!card.linkedGroupId && <Text variant="secondary">{t('cards.opensGroup')}</Text>}
      {card.isHidden && <Text variant="secondary">{t('cards.hidden')}</Text>}
    </View>
  );
}
