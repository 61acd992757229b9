import type { CaregiverLink } from '@steady/domain/api/circle';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getReadValue } from '../../data/queries/read';
import { MissingLinkScreen } from './missing-link-screen';
import { useCaregiverLinks } from './use-caregiver-links';

/** Renders `children` while the route's `linkId` names a pending or active link. */
export function LinkRoute({ children }: { children: (link: CaregiverLink) => ReactNode }) {
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  const read = useCaregiverLinks();
  const link = getReadValue(read)?.find(({ id, status }) => id === linkId && status !== 'revoked');
  return link ? children(link) : <MissingLinkScreen read={read} />;
}
