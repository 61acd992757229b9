import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { describeError } from '../i18n/describe-error';
import { useShowMessage } from './messages';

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
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function handlePress(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = onPress();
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

  // react-native-web activates only role="button" with the space bar.
  const keyboardProps = role !== 'button' &&
    !disabled && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ') return;
        event.preventDefault();
        void handlePress();
      },
    };

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => void handlePress()}
      style={({ pressed }) => [
        style,
        (pressed || isBusy) && { opacity: 0.7 },
        disabled && { opacity: 0.45 },
      ]}
      {...keyboardProps}
      {...props}
    />
  );
}
