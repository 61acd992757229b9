import type { ReactNode } from 'react';
import { useViewer } from '../../data/subject/viewer';

/** For a control that edits, on a screen that simple mode leaves open. */
export function HiddenInSimpleMode({ children }: { children: ReactNode }) {
  return useViewer().isSimpleMode ? null : children;
}
