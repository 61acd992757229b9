import type { CaregiverLink } from '@steady/domain/api/circle';
import { useQuery } from '@tanstack/react-query';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { mapRead, toRead, type Read } from '../../data/queries/read';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { knownLinksValue, syncLinks } from './sync-links';

/**
 * The subject's links to caregivers, of every status. They are cached for use offline, and
 * refreshed on each `account` signal. The list is empty for someone whom the account only supports.
 */
export function useCaregiverLinks(): Read<CaregiverLink[]> {
  const workspace = useWorkspace();
  const { ownerId } = useSubject();
  const [known] = useLocalValue(knownLinksValue);
  const query = useQuery({
    queryKey: ['remote', null, 'links'],
    enabled: workspace.account !== null,
    queryFn: () => syncLinks(workspace),
  });
  return mapRead(known ? { status: 'ready', value: known } : toRead(query), ({ caregiverLinks }) =>
    caregiverLinks.filter(({ recipientId }) => recipientId === ownerId),
  );
}
