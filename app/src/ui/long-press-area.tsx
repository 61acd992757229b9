import { Pressable, type ViewProps } from 'react-native';

/**
 * A shortcut only: keyboards and screen readers skip it and read its content as usual, so the
 * content must hold a button that does the same.
 */
export function LongPressArea({ style, ...props }: ViewProps & { onLongPress: () => void }) {
  return (
    <Pressable accessible={false} tabIndex={-1} style={[{ cursor: 'auto' }, style]} {...props} />
  );
}
