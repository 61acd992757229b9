import { useAnnouncement } from './use-announcement';

/** Has a screen reader say `text` when it changes. It draws nothing. */
export function ScreenReaderStatus({ text }: { text: string }) {
  useAnnouncement(text);
  return null;
}
