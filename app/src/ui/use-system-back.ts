import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

interface ScreenNavigation {
  setOptions: (options: { gestureEnabled: boolean }) => void;
  getParent: () => ScreenNavigation | undefined;
}

/** Includes the parents, because the first screen of a nested stack is popped by the outer stack. */
function setSwipeEnabled(navigation: ScreenNavigation | undefined, gestureEnabled: boolean): void {
  if (!navigation) return;
  navigation.setOptions({ gestureEnabled });
  setSwipeEnabled(navigation.getParent(), gestureEnabled);
}

/**
 * While `onBack` is given, the system cannot close the screen: Android's back button calls `onBack`,
 * and iOS's edge swipe, which cannot be intercepted, is off.
 */
export function useSystemBack(onBack: (() => unknown) | undefined): void {
  const navigation = useNavigation<ScreenNavigation>();
  const isActive = useIsFocused() && onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'ios') return;
    setSwipeEnabled(navigation, false);
    return () => setSwipeEnabled(navigation, true);
  }, [isActive, navigation]);
}
