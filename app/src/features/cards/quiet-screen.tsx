import { findCard, type CardLibrary } from '@steady/domain/cards/card-library';
import { QUIET_CARD_ID } from '@steady/domain/cards/starter-cards';
import { router } from 'expo-router';
import KeyboardIcon from '@lucide/icons/icons/keyboard';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useWorkspace } from '../../data/session/session-context';
import { useSubjectTime } from '../../data/subject/use-now';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation';
import { Loading } from '../../ui/read-view';
import { ScreenFrame } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FONT_FAMILY, RADIUS, TARGET_SIZE, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { useWakeLock } from '../../ui/use-wake-lock';
import { ReadAloudButton } from '../speech/read-aloud-button';
import { CardOverlay, type CardOverlayHandle } from './card-overlay';
import { getCardSurfaceStyle } from './card-surface';
import { useQuietMode } from './quiet-mode';
import { useCardLibrary } from './use-card-library';

const ANSWERS = [
  { name: 'yes', color: 'green' },
  { name: 'no', color: 'red' },
  { name: 'wait', color: 'yellow' },
] as const;

/** Below this height the explanation would push the answers out of view, so they stop scrolling. */
const MIN_HEIGHT_FOR_INLINE_ANSWERS = 700;

function Answers({ height }: { height: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const overlay = useRef<CardOverlayHandle>(null);
  return (
    <Row wrap>
      {ANSWERS.map(({ name, color }) => {
        const text = t(`cards.quiet.${name}`);
        return (
          <Touchable
            key={name}
            label={text}
            onPress={() => overlay.current?.showCard({ text, color, autoPlay: false })}
            style={[
              {
                flexGrow: 1,
                alignItems: 'center',
                justifyContent: 'center',
                minWidth: TARGET_SIZE.large,
                minHeight: height,
                padding: 8,
                borderRadius: RADIUS.panel,
                borderWidth: 1,
                borderColor: colors.line,
              },
              getCardSurfaceStyle(color, colors),
            ]}
          >
            <Text variant="title" maxScale={1.2}>
              {text}
            </Text>
          </Touchable>
        );
      })}
      <CardOverlay ref={overlay} />
    </Row>
  );
}

function ReminderHold({ minuteCount }: { minuteCount: number }) {
  const { t } = useTranslation();
  const { formatInstantTime } = useFormatter();
  const { now, zone } = useSubjectTime();
  const { heldUntil, extendHold } = useQuietMode();
  return (
    <Row wrap>
      <Text role="status" variant="secondary" style={{ flexGrow: 1, flexBasis: 190 }}>
        {heldUntil !== null && heldUntil > now
          ? t('cards.quiet.heldUntil', { time: formatInstantTime(heldUntil, zone) })
          : t('cards.quiet.holdEnded')}
      </Text>
      <Button
        size="small"
        label={t('cards.quiet.moreTime')}
        onPress={() => extendHold(minuteCount)}
      />
    </Row>
  );
}

function QuietContent({ library }: { library: CardLibrary }) {
  const { t } = useTranslation();
  const { account } = useWorkspace();
  const { startQuietMode, endQuietMode } = useQuietMode();
  const { textScale } = useTheme();
  const isCompact = useWindowDimensions().height / textScale < MIN_HEIGHT_FOR_INLINE_ANSWERS;
  const { quietMinutes } = library.settings;
  const title = findCard(library, QUIET_CARD_ID)?.text ?? t('cards.starters.cannotSpeak');
  const explanation = library.settings.explanation || t('cards.quiet.defaultExplanation');
  const handleOpen = useEffectEvent(() => startQuietMode(quietMinutes));
  // A layout effect dims the screen before its first paint.
  useLayoutEffect(() => handleOpen(), []);
  useWakeLock();

  function handleEnd(): void {
    endQuietMode();
    navigateBack();
  }

  return (
    <ScreenFrame title={title}>
      {(heading) => (
        <>
          <ScrollView contentContainerStyle={{ flexGrow: 1, gap: 16, padding: 16, paddingTop: 4 }}>
            {heading}
            <Column gap={16} style={{ flexGrow: 1, alignItems: 'flex-start' }}>
              <Text variant="heading" style={{ fontFamily: FONT_FAMILY.regular }}>
                {explanation}
              </Text>
              <ReadAloudButton size="small" text={`${title}. ${explanation}`} />
            </Column>
            <Column gap={8}>
              {!isCompact && <Answers height={112} />}
              <Button
                size="large"
                icon={KeyboardIcon}
                label={t('cards.conversation.title')}
                onPress={() => router.navigate('/cards/conversation')}
              />
            </Column>
            {account && <ReminderHold minuteCount={quietMinutes} />}
            <Button size="small" label={t('cards.quiet.end')} onPress={handleEnd} />
          </ScrollView>
          {isCompact && (
            <View style={{ paddingHorizontal: 16, paddingVertical: 8 }}>
              <Answers height={TARGET_SIZE.large} />
            </View>
          )}
        </>
      )}
    </ScreenFrame>
  );
}

/** "I can't speak right now". Opening it starts quiet mode. */
export function QuietScreen() {
  const { library, read } = useCardLibrary();
  return read.status === 'loading' ? <Loading /> : <QuietContent library={library} />;
}
