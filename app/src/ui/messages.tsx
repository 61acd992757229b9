import { HOUR_MS } from '@steady/domain/time/clock';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../required-context';

export interface Message {
  text: string;
  isError?: boolean;
  onUndo?: () => Promise<void>;
}

/** Shows one message at the bottom of the screen, with no countdown. Null removes it. */
const [ShowMessageContext, useShowMessage] =
  createRequiredContext<(message: Message | null) => void>('ShowMessageContext');
export { useShowMessage };

export const MessageContext = createContext<Message | null>(null);

/** Hours later, "marked as taken" would be read as the state of the next dose. */
const CONFIRMATION_TIMEOUT_MS = HOUR_MS;

export function MessageProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => {
    if (!message || message.isError) return;
    const timer = setTimeout(() => setMessage(null), CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowMessageContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowMessageContext>
  );
}
