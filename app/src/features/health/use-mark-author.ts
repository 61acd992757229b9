import type { DoseMark } from '@steady/domain/health/dose-occurrences';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';

/** "Recorded by …", or null for no mark and for the viewer's own mark of their own dose. */
export function useMarkAuthor(mark: DoseMark | null): string | null {
  const { t } = useTranslation();
  const { personId } = useWorkspace();
  const { ownerId } = useSubject();
  if (!mark || mark.updatedBy === ownerId) return null;
  return t(
    mark.updatedBy === personId ? 'health.dose.recordedByYou' : 'health.dose.recordedByCaregiver',
  );
}
