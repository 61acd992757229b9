import { normalizeText } from '@steady/domain/fields';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { Button } from '../../ui/button';
import { SegmentedTabs } from '../../ui/fields/segmented-tabs';
import { TextField } from '../../ui/fields/text-field';
import { Column, Panel, Section } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text, type TextVariant } from '../../ui/text';
import { useWakeLock } from '../../ui/use-wake-lock';
import { conversationValue, type Writer } from './quiet-mode';

const WRITERS: Writer[] = ['me', 'other'];

function MessagePanel({
  writer,
  text,
  variant,
}: {
  writer: Writer;
  text: string;
  variant: TextVariant;
}) {
  const { t } = useTranslation();
  return (
    <Panel gap={4} tone={writer === 'me' ? 'tint' : 'calmTint'}>
      <Text variant="label">{t(`cards.conversation.writers.${writer}`)}</Text>
      <Text variant={variant}>{text}</Text>
    </Panel>
  );
}

/** Two people take turns on one phone. The latest message stays above the field and the keyboard. */
export function ConversationScreen() {
  const { t } = useTranslation();
  const [conversation, setConversation] = useLocalValue(conversationValue);
  const { messages, writer, draft } = conversation;
  const [latestMessage, ...earlierMessages] = messages;
  const text = normalizeText(draft);
  useWakeLock();

  function finishTurn(): void {
    setConversation({
      messages: [{ writer, text }, ...messages],
      writer: writer === 'me' ? 'other' : 'me',
      draft: '',
    });
  }

  return (
    <Screen kind="focus" title={t('cards.conversation.title')}>
      {latestMessage ? (
        <MessagePanel {...latestMessage} variant="title" />
      ) : (
        <Text>{t('cards.conversation.intro')}</Text>
      )}
      <Column gap={8}>
        <SegmentedTabs
          label={t('cards.conversation.writer')}
          options={WRITERS.map((value) => ({
            value,
            label: t(`cards.conversation.writers.${value}`),
          }))}
          value={writer}
          onChange={(value) => setConversation({ ...conversation, writer: value })}
        />
        <TextField
          autoFocus
          multiline
          label={t(`cards.conversation.fieldLabels.${writer}`)}
          value={draft}
          onChange={(value) => setConversation({ ...conversation, draft: value })}
        />
        <Button
          size="large"
          label={t('cards.conversation.finishTurn')}
          disabled={text === ''}
          onPress={finishTurn}
        />
      </Column>
      {earlierMessages.length > 0 && (
        <Section title={t('cards.conversation.earlier')}>
          {earlierMessages.map((message, index) => (
            <MessagePanel key={earlierMessages.length - index} {...message} variant="body" />
          ))}
        </Section>
      )}
    </Screen>
  );
}
