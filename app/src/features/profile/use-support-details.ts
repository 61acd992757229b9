import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { Profile } from '@steady/domain/entities/support';
import { loadSupportDetails, type SupportDetails } from '@steady/domain/profile/support-details';
import type { Read } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';

export function useSupportDetails(): Read<SupportDetails> {
  return useRecordQuery(['supportDetails'], loadSupportDetails);
}

/** Returns a function that saves the given fields and leaves the others as they are. */
export function useSaveProfile(): (fields: Partial<Profile>) => Promise<void> {
  const { writeEdits } = useSubject();
  return (data) => writeEdits([{ entity: 'profile', id: SINGLETON_ID, data }]);
}
