import { buildStarterCard } from '@steady/domain/cards/starter-cards';
import { listSuggestions, type SuggestedCard } from '@steady/domain/emotions/suggestions';
import type { EmotionEntry } from '@steady/domain/entities/emotions';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecord } from '../../data/queries/use-records';
import { Button } from '../../ui/button';
import { List, ListRow } from '../../ui/list';
import { navigateBack } from '../../ui/navigation';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { ActivityTile } from '../calm/activity-tile';
import { Picture } from '../pictures/picture';
import { BODY_SIGNAL_PICTURES } from './emotion-pictures';

function CardRow({ card }: { card: SuggestedCard }) {
  const { t } = useTranslation();
  const { text, picture } =
    card === 'hungry'
      ? { text: t('emotions.suggestions.hungry'), picture: BODY_SIGNAL_PICTURES.hunger }
      : buildStarterCard(card, t(`cards.starters.${card}`));
  const params = card === 'hungry' ? { text } : { starter: card };
  return (
    <ListRow
      title={text}
      detail={t('emotions.suggestions.showCard')}
      leading={<Picture picture={picture} size={56} />}
      onPress={() => router.push({ pathname: '/cards/show', params })}
    />
  );
}

function SuggestionList({ entry }: { entry: EmotionEntry }) {
  const { isWide } = useTheme();
  const { cards, activities } = listSuggestions(entry);
  return (
    <>
      <List>
        {cards.map((card) => (
          <CardRow key={card} card={card} />
        ))}
      </List>
      <View style={{ gap: 12, flexDirection: isWide ? 'row' : 'column' }}>
        {activities.map((activity) => (
          <ActivityTile key={activity} activity={activity} />
        ))}
      </View>
    </>
  );
}

export function SuggestionsScreen() {
  const { t } = useTranslation();
  const { entryId = '' } = useLocalSearchParams<{ entryId?: string }>();
  const read = useRecord('emotionEntry', entryId);
  return (
    <Screen
      title={t('emotions.suggestions.title')}
      footer={<Button label={t('emotions.suggestions.finish')} onPress={navigateBack} />}
    >
      <ReadView read={read}>
        {(entry) => (
          <>
            <Text>{t(entry ? 'emotions.suggestions.text' : 'emotions.checkIn.missingTitle')}</Text>
            {entry && <SuggestionList entry={entry} />}
          </>
        )}
      </ReadView>
    </Screen>
  );
}
