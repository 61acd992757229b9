import { useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Leaves space for the hint or the error below a field. */
const FIELD_MARGIN = 32;

/**
 * A scroll view that keeps its focused field in view when the keyboard shrinks it.
 * `KeyboardAvoidingView` only resizes, and iOS does not scroll after a resize.
 */
export function FormScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const hasFocusedField = useRef(false);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollView.current, []);

  function revealFocusedField(): void {
    if (!hasFocusedField.current) return;
    const viewport = scrollView.current?.getNativeScrollRef();
    viewport?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, top, _width, height) => {
        const overflow = top + height + FIELD_MARGIN - (viewportTop + viewportHeight);
        if (overflow <= 0) return;
        scrollView.current?.scrollTo({ y: scrollOffset.current + overflow, animated: false });
      });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      onFocus={(event) => {
        // A field in a sheet must not scroll the screen behind the sheet.
        event.stopPropagation();
        hasFocusedField.current = true;
      }}
      onBlur={() => (hasFocusedField.current = false)}
    />
  );
}
