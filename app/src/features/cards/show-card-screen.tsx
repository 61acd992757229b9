import { findCard } from '@steady/domain/cards/card-library';
import { buildStarterCard, getStarterId, STARTER_NAMES } from '@steady/domain/cards/starter-cards';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Loading } from '../../ui/read-view';
import { CardView } from './card-view';
import { useCardLibrary } from './use-card-library';
import { useSpeaksOnTap } from './use-speaks-on-tap';

/** Shows `?text=`, or the starter card named by `?starter=`, for links from other screens. */
export function ShowCardScreen() {
  const { t } = useTranslation();
  const { text, starter } = useLocalSearchParams();
  const { library, read } = useCardLibrary();
  const autoPlay = useSpeaksOnTap(library);
  const starterName = STARTER_NAMES.find((name) => name === starter);

  if (starterName === 'cannotSpeak') return <Redirect href="/cards/quiet" />;
  if (read.status === 'loading') return <Loading />;
  if (starterName) {
    const ownCard = findCard(library, getStarterId(starterName));
    // A card with edited text may no longer say what the link's label says.
    const card = ownCard?.usesStarterText
      ? ownCard
      : buildStarterCard(starterName, t(`cards.starters.${starterName}`));
    return <CardView card={{ ...card, autoPlay }} />;
  }
  return text ? <CardView card={{ text: String(text), autoPlay }} /> : <Redirect href="/cards" />;
}
