import { useFocusEffect } from 'expo-router';
import { navigateBack } from '../../ui/navigation';

/** The gate asks for the PIN in place of this route, so it renders only once simple mode is off. */
export function UnlockedScreen() {
  useFocusEffect(navigateBack);
  return null;
}
