import type { RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { FormScrollView } from '../../ui/form-scroll-view';

export interface MessageScrollViewProps extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'children'
> {
  scrollRef: RefObject<ScrollView | null>;
  /** It grows when earlier messages are inserted. */
  pageCount: number;
}

/** Past the heading and "Show earlier messages", which stay above inserted messages. */
const KEPT_POSITION = { minIndexForVisible: 2 };

/** Keeps the messages in view where they are when earlier ones are inserted above them. */
export function MessageScrollView({
  scrollRef,
  contentContainerStyle,
  children,
}: MessageScrollViewProps) {
  return (
    <FormScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={KEPT_POSITION}
      contentContainerStyle={contentContainerStyle}
    >
      {children}
    </FormScrollView>
  );
}
