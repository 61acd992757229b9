import type { ComponentPropsWithRef } from 'react';
import { ScrollView } from 'react-native';

/** A browser keeps the focused field in view itself. */
export function FormScrollView(props: ComponentPropsWithRef<typeof ScrollView>) {
  // react-native-web takes any scroll for a drag, and would blur the field.
  return <ScrollView {...props} keyboardDismissMode="none" keyboardShouldPersistTaps="handled" />;
}
