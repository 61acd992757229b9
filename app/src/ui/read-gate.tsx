import type { ReactNode } from 'react';
import type { Read } from '../data/queries/read';
import { ReadView } from './read-view';
import { Screen } from './screen';

interface ReadGateProps<Value> {
  /** The screen's title until `read` is ready. */
  title: string;
  read: Read<Value>;
  /** Renders the whole screen. */
  children: (value: Value) => ReactNode;
}

/** `ReadView` for a whole screen. */
export function ReadGate<Value>({ title, read, children }: ReadGateProps<Value>) {
  if (read.status === 'ready') return children(read.value);
  return (
    <Screen title={title}>
      <ReadView read={read}>{children}</ReadView>
    </Screen>
  );
}
