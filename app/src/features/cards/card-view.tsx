import type { PictureRef } from '@steady/domain/fields';
import RotateCw from '@lucide/icons/icons/rotate-cw';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SCROLL_TAB_INDEX, ScreenFrame } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS, TARGET_SIZE, useTheme } from '../../ui/theme/theme';
import { useWakeLock } from '../../ui/use-wake-lock';
import { Picture } from '../pictures/picture';
import { ReadAloudButton } from '../speech/read-aloud-button';
import { getCardSurfaceStyle } from './card-surface';
import { computeFittedFontSize, LINE_HEIGHT_RATIO } from './fit-text';

/** The space that the header, the buttons and all padding take from the window. */
const FRAME_SIZE = { width: 64, height: 220 };
const MAX_TEXT_WIDTH = 960;
const MIN_FONT_SIZE = 18;
const MAX_BUTTON_TEXT_SCALE = 1.1;
const GAP = 16;

export interface ShownCard {
  text: string;
  spokenText?: string;
  color?: string;
  picture?: PictureRef | null;
  /** Reads the card aloud as it appears. */
  autoPlay: boolean;
}

function CardContent({ text, picture }: ShownCard) {
  const { textScale } = useTheme();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(
    windowSize.width - insets.left - insets.right - FRAME_SIZE.width,
    MAX_TEXT_WIDTH,
  );
  const fullHeight = windowSize.height - insets.top - insets.bottom - FRAME_SIZE.height;
  // A message or a banner takes some of that height.
  const [heightLimit, setHeightLimit] = useState(Infinity);
  const height = Math.min(fullHeight, heightLimit);
  const pictureSize = Math.min(width, height * (picture?.kind === 'image' ? 0.5 : 0.3));
  const textBox = { width, height: picture ? height - pictureSize - GAP : height };
  const fontSize = computeFittedFontSize(text, textBox, MIN_FONT_SIZE * textScale);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const availableHeight = nativeEvent.layout.height - 2 * GAP;
    setHeightLimit(
      availableHeight > 0 && availableHeight < fullHeight ? availableHeight : Infinity,
    );
  }

  return (
    <ScrollView
      tabIndex={SCROLL_TAB_INDEX}
      onLayout={handleLayout}
      contentContainerStyle={{
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: GAP,
        padding: GAP,
      }}
    >
      {picture && <Picture picture={picture} size={pictureSize} />}
      <Text
        centered
        variant="title"
        headingLevel={1}
        style={{ flexShrink: 0, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {text}
      </Text>
    </ScrollView>
  );
}

interface CardButtonsProps {
  card: ShownCard;
  isFlipped: boolean;
  onFlip: () => void;
}

function CardButtons({ card, isFlipped, onFlip }: CardButtonsProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const buttonProps = {
    maxTextScale: MAX_BUTTON_TEXT_SCALE,
    style: { minHeight: TARGET_SIZE.large },
  };

  return (
    <Row wrap>
      <Button
        {...buttonProps}
        grow={1}
        icon={isLargeText ? undefined : RotateCw}
        label={t('cards.flip')}
        spokenLabel={t(isFlipped ? 'cards.flipBack' : 'cards.flipAway')}
        onPress={onFlip}
      />
      <ReadAloudButton
        {...buttonProps}
        grow={1}
        variant="primary"
        text={card.spokenText || card.text}
        autoPlay={card.autoPlay}
        style={[buttonProps.style, { flexBasis: 170 }]}
      />
    </Row>
  );
}

/** One card that fills the screen, for another person to read. */
export function CardView({ card, onBack }: { card: ShownCard; onBack?: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFlipped, setIsFlipped] = useState(false);
  useWakeLock();
  // The four buttons take longer to render than the card, so they follow it by one frame.
  const showsButtons = useDeferredValue(true, false);

  return (
    <ScreenFrame
      kind="focus"
      width="full"
      title={t('shell.tabs.cards')}
      onBack={onBack}
      showsButtons={showsButtons}
    >
      {() => (
        <View style={{ flex: 1, gap: 12, paddingHorizontal: GAP, paddingBottom: 12 }}>
          <View
            style={[
              { flex: 1, borderRadius: RADIUS.panel },
              getCardSurfaceStyle(card.color ?? 'plain', colors),
              isFlipped && { transform: [{ rotate: '180deg' }] },
            ]}
          >
            <CardContent {...card} />
          </View>
          {showsButtons ? (
            <CardButtons
              card={card}
              isFlipped={isFlipped}
              onFlip={() => setIsFlipped(!isFlipped)}
            />
          ) : (
            <View style={{ height: TARGET_SIZE.large }} />
          )}
        </View>
      )}
    </ScreenFrame>
  );
}
