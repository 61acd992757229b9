import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAction } from './use-action';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** The spoken name. It must contain the visible text. */
  label: string;
  /** While a returned promise is pending, presses are ignored. A rejection is shown to the user. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. */
export function Touchable({
  label,
  onPress,
  style,
  role = 'button',
  disabled,
  ...props
}: TouchableProps) {
  const { runAction, isBusy } = useAction(onPress);

  // react-native-web activates only role="button" with the space bar.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    runAction();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={runAction}
      style={({ pressed }) => [
        style,
        (pressed || isBusy) && { opacity: 0.7 },
        disabled && { opacity: 0.45 },
      ]}
      {...(role !== 'button' && !disabled && { onKeyDown: handleKeyDown })}
      {...props}
    />
  );
}
