import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

function moveFocusInto(screen: HTMLElement, lastFocused: HTMLElement | null): void {
  // An `autoFocus` field and an open modal both keep the focus that they took.
  if (screen.contains(document.activeElement) || document.querySelector('[aria-modal]')) return;
  const heading = screen.querySelector('h1');
  heading?.setAttribute('tabindex', '-1');
  (lastFocused?.isConnected ? lastFocused : heading)?.focus({ preventScroll: true });
}

/**
 * Returns a ref for a screen's root. When the screen comes to the front, the keyboard focus goes to
 * the element that last had it there, or else to the heading.
 */
export function useScreenFocus(): RefObject<View | null> {
  const isInFront = useIsFocused();
  const screenRef = useRef<View>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const screen: unknown = screenRef.current;
    if (!(screen instanceof HTMLElement)) return;
    // The tab navigator leaves inactive tabs in the page, where Tab would reach their controls.
    screen.toggleAttribute('inert', !isInFront);
    if (isInFront) moveFocusInto(screen, lastFocusedRef.current);

    function recordFocus({ target }: FocusEvent): void {
      // Refocusing a text field would open a touch screen's keyboard.
      const isRestorable = target instanceof HTMLElement && !target.matches('input, textarea');
      lastFocusedRef.current = isRestorable ? target : null;
    }
    screen.addEventListener('focusin', recordFocus);
    return () => screen.removeEventListener('focusin', recordFocus);
  }, [isInFront]);
  return screenRef;
}
