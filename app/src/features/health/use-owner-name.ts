import { useSubject } from '../../data/subject/subject';
import { useViewer } from '../../data/subject/viewer';
import { useLinkedPerson } from '../circle/linked-person-context';

/** The subject's name, for a sheet or message about a dose. Undefined for the account holder. */
export function useOwnerName(): string | undefined {
  const { kind } = useSubject();
  const { displayName } = useViewer().preferences;
  const linkedName = useLinkedPerson()?.name;
  return kind === 'managed' ? displayName : linkedName;
}
