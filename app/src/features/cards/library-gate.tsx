import type { CardLibrary } from '@steady/domain/cards/card-library';
import type { ReactNode } from 'react';
import { ReadGate } from '../../ui/read-gate';
import { useCardLibrary } from './use-card-library';

interface LibraryGateProps {
  /** The title of the loading and failed states. */
  title: string;
  children: (library: CardLibrary) => ReactNode;
}

/** Defers an editing screen until the stored cards are read, so a failed read overwrites none. */
export function LibraryGate({ title, children }: LibraryGateProps) {
  const { read } = useCardLibrary();
  return (
    <ReadGate title={title} read={read}>
      {children}
    </ReadGate>
  );
}
