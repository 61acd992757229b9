import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

const MAX_HEIGHT_RATIO = 0.3;

/** Scrolls its banners when they would otherwise leave no room for the screen. */
export function BannerArea({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, maxHeight: height * MAX_HEIGHT_RATIO }}
    >
      {children}
    </ScrollView>
  );
}
