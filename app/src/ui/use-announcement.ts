import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say `text` when it changes. The web needs `role="alert"` as well. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text?.trim()) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
