import type { SupportDetails } from '@steady/domain/profile/support-details';
import type { ReactNode } from 'react';
import { ReadGate } from '../../ui/read-gate';
import { useSupportDetails } from './use-support-details';

interface SupportDetailsGateProps {
  /** The title of the screen that is shown while there are no details to pass on. */
  title: string;
  children: (details: SupportDetails) => ReactNode;
}

/** Renders a screen only once the details have loaded, so a failed read cannot be saved as blank. */
export function SupportDetailsGate({ title, children }: SupportDetailsGateProps) {
  const read = useSupportDetails();
  return (
    <ReadGate title={title} read={read}>
      {children}
    </ReadGate>
  );
}
