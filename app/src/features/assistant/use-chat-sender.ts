import { getErrorCode } from '@steady/domain/api/errors';
import { matchesCrisisWording } from '@steady/domain/crisis-wording';
import { MAX_CHAT_TEXT_LENGTH, type ChatMessage } from '@steady/domain/entities/assistant';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { getReadValue } from '../../data/queries/read';
import { useRecord } from '../../data/queries/use-records';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { sendMessage } from './send-message';
import { useChatQuota } from './use-chat-quota';

type Content = Pick<ChatMessage, 'text' | 'imageId'>;
type Attempt = Content & { messageId: string };

type SendState =
  | { status: 'idle' }
  | { status: 'sending' | 'tooLong' | 'overQuota'; content: Content }
  | { status: 'failed'; content: Content; error: unknown }
  | { status: 'answered'; answer: ChatMessage };

const EMPTY_DRAFT: Content = { text: '', imageId: null };

export type ChatSender = ReturnType<typeof useChatSender>;

/** The draft and its sending. The draft is cleared only once its message has an answer. */
export function useChatSender() {
  const workspace = useWorkspace();
  const { system } = useDevice();
  const { ownerId } = useSubject();
  const { language } = useViewer().preferences;
  const quota = useChatQuota();
  const [state, setState] = useState<SendState>({ status: 'idle' });
  const draftValue: LocalValue<Content> = {
    key: `draft.${ownerId}.chat`,
    defaultValue: EMPTY_DRAFT,
  };
  const [draft, setDraft] = useLocalValue(draftValue);
  // Stored, so that a retry keeps its id and counts once even after the app was closed.
  const attemptValue: LocalValue<Attempt | null> = {
    key: `draft.${ownerId}.chatAttempt`,
    defaultValue: null,
  };
  const [attempt, setAttempt] = useLocalValue(attemptValue);

  function updateDraft(patch: Partial<Content>): void {
    setDraft({ ...workspace.localValues.get(draftValue), ...patch });
  }

  /** Removes what was sent from the draft, and keeps what has been typed since. */
  function completeAttempt(): void {
    const sent = workspace.localValues.get(attemptValue);
    if (!sent) return;
    const { text, imageId } = workspace.localValues.get(draftValue);
    setAttempt(null);
    setDraft({
      text: text.startsWith(sent.text) ? text.slice(sent.text.length).trimStart() : text,
      imageId: imageId === sent.imageId ? null : imageId,
    });
  }

  // If the response was lost, the answer still arrives through sync.
  const storedQuestion = getReadValue(useRecord('chatMessage', attempt?.messageId ?? ''));
  const handleStoredQuestion = useEffectEvent(() => {
    completeAttempt();
    if (state.status === 'failed') setState({ status: 'idle' });
  });
  const isSending = state.status === 'sending';
  useEffect(() => {
    if (storedQuestion && !isSending) handleStoredQuestion();
  }, [storedQuestion, isSending]);

  async function sendContent(content: Content): Promise<void> {
    if (isSending) return;
    if (content.text.length > MAX_CHAT_TEXT_LENGTH) return setState({ status: 'tooLong', content });
    if (quota?.remainingCount === 0 && workspace.serverClock.now() < quota.resetsAt) {
      return setState({ status: 'overQuota', content });
    }
    const isRetry = attempt?.text === content.text && attempt.imageId === content.imageId;
    const message = isRetry ? attempt : { ...content, messageId: system.createId() };
    setAttempt(message);
    setState({ status: 'sending', content });
    try {
      const input = { ...message, ownerId, language, channel: 'chat' as const };
      const answer = await sendMessage(workspace, input);
      completeAttempt();
      setState({ status: 'answered', answer });
    } catch (error) {
      const isOverQuota = getErrorCode(error) === 'quotaExhausted';
      setState(
        isOverQuota ? { status: 'overQuota', content } : { status: 'failed', content, error },
      );
    } finally {
      // Refreshes the quota even when the socket is down.
      workspace.signals.emit({ topic: 'records', ownerId });
    }
  }

  // Decided on the device, so it holds with no connection and with no messages left.
  const unansweredText = 'content' in state ? state.content.text : '';
  const needsCrisisHelp = useMemo(() => matchesCrisisWording(unansweredText), [unansweredText]);

  return {
    draft,
    quota,
    state,
    needsCrisisHelp,
    updateDraft,
    sendContent,
    sendText: (text: string) => sendContent({ text, imageId: null }),
    resetState: () => setState({ status: 'idle' }),
  };
}
