import { Text } from './text';

/** A browser has no announcement call, so the text goes into a live region that is not drawn. */
export function ScreenReaderStatus({ text }: { text: string }) {
  return (
    <Text
      role="status"
      selectable={false}
      style={{ position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 }}
    >
      {text}
    </Text>
  );
}
