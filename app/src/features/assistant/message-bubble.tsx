import { getLocalDate } from '@steady/domain/time/zone';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubjectDay } from '../../data/subject/use-now';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Column, Panel, Row } from '../../ui/layout';
import { LongPressArea } from '../../ui/long-press-area';
import { Text } from '../../ui/text';
import { TextList } from '../../ui/text-list';
import { useTheme } from '../../ui/theme/theme';
import { ChatPhoto } from './chat-photo';
import { CrisisButton, ReplyActions } from './reply-actions';
import type { StoredMessage } from './use-chat-history';

const SPOKEN_EXCERPT_WORD_COUNT = 6;

interface MessageBubbleProps {
  message: StoredMessage;
  onSelect: (message: StoredMessage) => void;
}

function useCaption({ role, channel, at }: StoredMessage): string {
  const { t } = useTranslation();
  const { zone, today } = useSubjectDay();
  const { formatInstantTime, formatDateTime } = useFormatter();
  const name = t(role === 'user' ? 'assistant.you' : 'assistant.name');
  const isToday = getLocalDate(at, zone) === today;
  const time = isToday ? formatInstantTime(at, zone) : formatDateTime(at, zone);
  return t(`assistant.caption.${channel}`, { name, time });
}

/** Memoized, because the screen renders at each keystroke. */
export const MessageBubble = memo(function MessageBubble({
  message,
  onSelect,
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const caption = useCaption(message);
  const { text, steps, imageId, language, actions } = message;
  const isOwn = message.role === 'user';
  const excerpt = text.split(/\s+/, SPOKEN_EXCERPT_WORD_COUNT).join(' ');

  return (
    <LongPressArea
      onLongPress={() => onSelect(message)}
      style={isOwn && !isLargeText && { alignSelf: 'flex-end', maxWidth: '88%' }}
    >
      <Panel role="article" aria-label={caption} tone={isOwn ? 'tint' : 'surface'}>
        <Row
          wrap
          style={{ justifyContent: 'space-between', marginVertical: isLargeText ? 0 : -14 }}
        >
          <Text variant="secondary">{caption}</Text>
          <Button
            size="small"
            variant={isLargeText ? 'secondary' : 'plain'}
            icon={Ellipsis}
            label={t('assistant.options')}
            spokenLabel={t('assistant.optionsNamed', { text: excerpt || caption })}
            onPress={() => onSelect(message)}
            style={!isLargeText && { marginHorizontal: -12 }}
          />
        </Row>
        {imageId && <ChatPhoto imageId={imageId} size={200} />}
        {/* Above the text, so that it is in view however long the answer is. */}
        {actions.some(({ kind }) => kind === 'crisis') && <CrisisButton />}
        {!!text && (
          <Column gap={isOwn ? 0 : 8}>
            {text.split(/\n+/).map((paragraph, index) => (
              <Text key={index} accessibilityLanguage={language}>
                {paragraph}
              </Text>
            ))}
          </Column>
        )}
        {steps.length > 0 && <TextList isNumbered items={steps} />}
        <ReplyActions message={message} />
      </Panel>
    </LongPressArea>
  );
});
