import type { LocalValue } from '../data/local-values/local-values';
import { useLocalValue } from '../data/local-values/use-local-value';

const DOUBLE_TAP_WINDOW_MS = 500;

const tapLockValue: LocalValue<boolean> = {
  key: 'tapLock',
  defaultValue: false,
  isMemoryOnly: true,
};

/**
 * Marking a step or dose puts the next one's buttons at the same position. After `lockTaps`, every view
 * with `tapLockStyle` briefly ignores touches, so a double tap marks one item.
 */
export function useTapLock() {
  const [isLocked, setIsLocked] = useLocalValue(tapLockValue);
  return {
    // Without `isolation`, a phone flattens the unlocked view, so each lock would reattach its
    // children: an open sheet would be presented again, and a screen reader would lose its focus.
    tapLockStyle: { isolation: 'isolate', pointerEvents: isLocked ? 'none' : 'auto' } as const,
    lockTaps: (): void => {
      setIsLocked(true);
      setTimeout(() => setIsLocked(false), DOUBLE_TAP_WINDOW_MS);
    },
  };
}
