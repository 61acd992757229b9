import { MINUTE_MS } from '@steady/domain/time/clock';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useDevice } from '../../device/device-context';
import { reminderHoldValue } from '../reminders/reminder-hold';

export type Writer = 'me' | 'other';

interface Conversation {
  /** Newest first. */
  messages: { writer: Writer; text: string }[];
  writer: Writer;
  draft: string;
}

const isQuietValue: LocalValue<boolean> = {
  key: 'isQuiet',
  isPerPerson: true,
  defaultValue: false,
};

/** It holds a bystander's words, so it is never stored. */
export const conversationValue: LocalValue<Conversation> = {
  key: 'typedConversation',
  isPerPerson: true,
  defaultValue: { messages: [], writer: 'me', draft: '' },
  isMemoryOnly: true,
};

export function useIsQuiet(): boolean {
  return useLocalValue(isQuietValue)[0];
}

/** The reminder hold expires by itself. The dim theme lasts until it is ended, so it never brightens unasked. */
export function useQuietMode() {
  const { clock } = useDevice();
  const [isQuiet, setIsQuiet] = useLocalValue(isQuietValue);
  const [heldUntil, setHeldUntil] = useLocalValue(reminderHoldValue);
  const [, setConversation] = useLocalValue(conversationValue);

  function extendHold(minuteCount: number): void {
    setHeldUntil(Math.max(heldUntil ?? 0, clock.now()) + minuteCount * MINUTE_MS);
  }

  return {
    isQuiet,
    heldUntil,
    extendHold,
    startQuietMode: (holdMinutes: number): void => {
      setIsQuiet(true);
      if ((heldUntil ?? 0) <= clock.now()) extendHold(holdMinutes);
    },
    endQuietMode: (): void => {
      setIsQuiet(null);
      setHeldUntil(null);
      setConversation(null);
    },
  };
}
