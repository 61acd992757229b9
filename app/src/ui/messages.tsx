import { createContext, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../required-context';

export interface Message {
  text: string;
  isError?: boolean;
  onUndo?: () => Promise<void>;
}

/** Shows one message at the foot of the screen, with no countdown. Null removes it. */
const [ShowMessageContext, useShowMessage] =
  createRequiredContext<(message: Message | null) => void>('ShowMessageContext');
export { useShowMessage };

export const MessageContext = createContext<Message | null>(null);

export function MessageProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<Message | null>(null);
  return (
    <ShowMessageContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowMessageContext>
  );
}
