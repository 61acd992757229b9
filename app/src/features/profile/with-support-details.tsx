import type { SupportDetails } from '@steady/domain/profile/support-details';
import type { ReactNode } from 'react';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { useSupportDetails } from './use-support-details';

interface WithSupportDetailsProps {
  /** The title of the screen that is shown while there are no details to pass on. */
  title: string;
  children: (details: SupportDetails) => ReactNode;
}

/** Renders a screen only once the details have loaded, so a failed read cannot be saved as blank. */
export function WithSupportDetails({ title, children }: WithSupportDetailsProps) {
  const read = useSupportDetails();
  if (read.status === 'ready') return children(read.value);
  return (
    <Screen title={title}>
      <ReadView read={read}>{children}</ReadView>
    </Screen>
  );
}
