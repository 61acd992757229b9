import type { CardLibrary } from '@steady/domain/cards/card-library';
import type { ReactNode } from 'react';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { useCardLibrary } from './use-card-library';

interface LibraryGateProps {
  /** The title of the loading and failed states. */
  title: string;
  children: (library: CardLibrary) => ReactNode;
}

/** Holds back an editing screen until the stored cards are read, so a failed read overwrites none. */
export function LibraryGate({ title, children }: LibraryGateProps) {
  const { read } = useCardLibrary();
  if (read.status === 'ready') return children(read.value);
  return (
    <Screen title={title}>
      <ReadView read={read}>{children}</ReadView>
    </Screen>
  );
}
