import { useFocusEffect } from 'expo-router';
import { useCallback, useImperativeHandle, useState, type Ref } from 'react';
import { MessageProvider } from '../../ui/messages';
import { ModalLayer } from '../../ui/modal-layer';
import { useTheme } from '../../ui/theme/theme';
import { useSpeaker } from '../speech/use-speech';
import { CardView, type ShownCard } from './card-view';

export interface CardOverlayHandle {
  showCard: (card: ShownCard) => void;
}

/** Shows a card above the screen. It holds the state, so a tap neither navigates nor renders the grid. */
export function CardOverlay({ ref }: { ref: Ref<CardOverlayHandle> }) {
  const { colors } = useTheme();
  const [card, setCard] = useState<ShownCard | null>(null);
  const closeCard = useCallback(() => setCard(null), []);
  useImperativeHandle(ref, () => ({ showCard: setCard }), []);
  // Returning from Get help shows the grid.
  useFocusEffect(useCallback(() => closeCard, [closeCard]));
  // Loads the voices before the first tap.
  useSpeaker();
  if (!card) return null;

  return (
    <ModalLayer label={card.text} backgroundColor={colors.background} onClose={closeCard}>
      <MessageProvider>
        <CardView card={card} onBack={closeCard} />
      </MessageProvider>
    </ModalLayer>
  );
}
