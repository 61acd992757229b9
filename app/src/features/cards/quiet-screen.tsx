import { findCard, type CardLibrary } from '@steady/domain/cards/card-library';
import { QUIET_CARD_ID } from '@steady/domain/cards/starter-cards';
import { router } from 'expo-router';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { useSubjectTime } from '../../data/subject/use-now';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation';
import { Loading } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FONT_FAMILY, RADIUS, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { useWakeLock } from '../../ui/use-wake-lock';
import { CardOverlay, type CardOverlayHandle } from './card-overlay';
import { getCardSurfaceStyle } from './card-surface';
import { useQuietMode } from './quiet-mode';
import { useCardLibrary } from './use-card-library';

const ANSWERS = [
  { name: 'yes', color: 'green' },
  { name: 'no', color: 'red' },
  { name: 'wait', color: 'yellow' },
] as const;

function Answers() {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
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
                minWidth: 88 * textScale,
                minHeight: 112,
                padding: 8,
                borderRadius: RADIUS.panel,
                borderWidth: 1,
                borderColor: colors.line,
              },
              getCardSurfaceStyle(color, colors),
            ]}
          >
            <Text variant="title">{text}</Text>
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
  const { explanation, quietMinutes } = library.settings;
  const handleOpen = useEffectEvent(() => startQuietMode(quietMinutes));
  // A layout effect dims the screen before its first paint.
  useLayoutEffect(() => handleOpen(), []);
  useWakeLock();

  function handleEnd(): void {
    endQuietMode();
    navigateBack();
  }

  return (
    <Screen
      title={findCard(library, QUIET_CARD_ID)?.text ?? t('cards.starters.cannotSpeak')}
      footer={<Button variant="plain" label={t('cards.quiet.end')} onPress={handleEnd} />}
    >
      <Text
        variant="heading"
        style={{ flexGrow: 1, flexShrink: 0, fontFamily: FONT_FAMILY.regular }}
      >
        {explanation || t('cards.quiet.defaultExplanation')}
      </Text>
      <Column gap={8}>
        <Answers />
        <Button
          size="large"
          icon={KeyboardIcon}
          label={t('cards.conversation.title')}
          onPress={() => router.push('/cards/conversation')}
        />
      </Column>
      {account && <ReminderHold minuteCount={quietMinutes} />}
    </Screen>
  );
}

/** "I can't speak right now". Opening it starts quiet mode. */
export function QuietScreen() {
  const { library, read } = useCardLibrary();
  return read.status === 'loading' ? <Loading /> : <QuietContent library={library} />;
}
