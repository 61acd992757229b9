import { Button, type ButtonProps } from './button';
import { MAX_PINNED_TEXT_SCALE } from './theme/theme';

/** The button for a screen's `mainAction`. */
export function MainButton({ style, ...props }: Omit<ButtonProps, 'size' | 'maxTextScale'>) {
  return (
    <Button
      variant="primary"
      size="large"
      maxTextScale={MAX_PINNED_TEXT_SCALE}
      style={[{ paddingHorizontal: 8 }, style]}
      {...props}
    />
  );
}
