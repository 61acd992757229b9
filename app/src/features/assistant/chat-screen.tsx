import { formatMessageText } from '@steady/domain/assistant/message-text';
import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView, type LayoutChangeEvent } from 'react-native';
import { getReadValue } from '../../data/queries/read';
import { Button } from '../../ui/button';
import { ReadView } from '../../ui/read-view';
import { ScreenFrame } from '../../ui/screen';
import { ScreenReaderStatus } from '../../ui/screen-reader-status';
import { UpgradeSheet } from '../plans/upgrade-sheet';
import { AccountRequired } from '../shell/account-required';
import { ChatIntroduction } from './chat-introduction';
import { Composer } from './composer';
import { MessageBubble } from './message-bubble';
import { MessageScrollView } from './message-scroll-view';
import { MessageSheet } from './message-sheet';
import { SendStatus } from './send-status';
import { Suggestions } from './suggestions';
import { useChatHistory, type StoredMessage } from './use-chat-history';
import { useChatSender } from './use-chat-sender';

const MESSAGE_GAP = 12;

/** Reports its position once, when it mounts, so later layout changes never move the list. */
function ScrollAnchor({ onMeasure }: { onMeasure: (y: number) => void }) {
  const isMeasured = useRef(false);
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!isMeasured.current) onMeasure(nativeEvent.layout.y);
    isMeasured.current = true;
  }
  return <View onLayout={handleLayout} style={{ marginBottom: -MESSAGE_GAP }} />;
}

function Chat() {
  const { t } = useTranslation();
  const sender = useChatSender();
  const { read, showEarlier } = useChatHistory();
  const [selectedMessage, setSelectedMessage] = useState<StoredMessage | null>(null);
  const scrollView = useRef<ScrollView>(null);
  const { state } = sender;
  const hasUnansweredMessage = 'content' in state;

  // The list opens at the latest question, not at its end, so a long answer is read from its start.
  function scrollToOffset(y: number): void {
    requestAnimationFrame(() => scrollView.current?.scrollTo({ y, animated: false }));
  }

  return (
    <ScreenFrame
      kind="tab"
      title={t('assistant.name')}
      subtitle={t('assistant.disclaimer')}
      footer={<Composer sender={sender} />}
    >
      {(heading, footer) => (
        <>
          <MessageScrollView
            scrollRef={scrollView}
            pageCount={getReadValue(read)?.pageCount ?? 1}
            contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8, gap: MESSAGE_GAP }}
          >
            {heading}
            <ReadView read={read}>
              {({ messages, lastQuestionId, hasEarlier }) => (
                <>
                  {messages.length === 0 && <ChatIntroduction onSend={sender.sendText} />}
                  {hasEarlier && (
                    <Button size="small" label={t('assistant.showEarlier')} onPress={showEarlier} />
                  )}
                  {messages.map((message) => (
                    <Fragment key={message.id}>
                      {message.id === lastQuestionId && <ScrollAnchor onMeasure={scrollToOffset} />}
                      <MessageBubble message={message} onSelect={setSelectedMessage} />
                    </Fragment>
                  ))}
                  {!hasUnansweredMessage && (
                    <Suggestions texts={messages.at(-1)?.suggestions} onSend={sender.sendText} />
                  )}
                </>
              )}
            </ReadView>
            {hasUnansweredMessage && <ScrollAnchor key={state.status} onMeasure={scrollToOffset} />}
            <SendStatus sender={sender} />
            {footer}
          </MessageScrollView>
          <ScreenReaderStatus
            text={state.status === 'answered' ? formatMessageText(state.answer) : ''}
          />
          {selectedMessage && (
            <MessageSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
          )}
          {state.status === 'overQuota' && !sender.needsCrisisHelp && (
            <UpgradeSheet reason="messages" onClose={sender.resetState} />
          )}
        </>
      )}
    </ScreenFrame>
  );
}

export function ChatScreen() {
  return (
    <AccountRequired>
      <Chat />
    </AccountRequired>
  );
}
