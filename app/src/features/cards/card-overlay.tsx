import { useFocusEffect } from 'expo-router';
import { useCallback, useImperativeHandle, useState, type Ref } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MessageProvider } from '../../ui/messages';
import { useTheme } from '../../ui/theme/theme';
import { useSpeaker } from '../speech/use-speech';
import { CardView, type ShownCard } from './card-view';

export interface CardOverlayHandle {
  showCard: (card: ShownCard) => void;
}

/** Shows a card above the screen. It holds the state, so a tap neither navigates nor renders the grid. */
export function CardOverlay({ ref }: { ref: Ref<CardOverlayHandle> }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [card, setCard] = useState<ShownCard | null>(null);
  const closeCard = useCallback(() => setCard(null), []);
  useImperativeHandle(ref, () => ({ showCard: setCard }), []);
  // Get help opens another screen, which a modal would cover.
  useFocusEffect(useCallback(() => closeCard, [closeCard]));
  // Loads the voices before the first tap.
  useSpeaker();
  if (!card) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={card.text}
      onRequestClose={closeCard}
    >
      <View
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.ground,
        }}
      >
        <MessageProvider>
          <CardView card={card} onBack={closeCard} />
        </MessageProvider>
      </View>
    </Modal>
  );
}
