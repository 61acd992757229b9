import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describe-error';
import { useShowMessage } from './messages';

/** Ignores further calls while `action`'s promise is pending, and shows its failure to the user. */
export function useAction(action: () => unknown): { runAction: () => void; isBusy: boolean } {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let through a second press in the same frame.
  const isRunning = useRef(false);

  async function runOnce(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = action();
      if (result instanceof Promise) {
        setIsBusy(true);
        await result;
      }
    } catch (error) {
      showMessage({ text: describeError(error, t), isError: true });
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { runAction: () => void runOnce(), isBusy };
}
