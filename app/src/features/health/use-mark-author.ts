import type { DoseMark } from '@steady/domain/health/dose-occurrences';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { usePersonName } from '../circle/use-person-name';

/** "Recorded by …". Null for no mark, and for the viewer's own mark of their own dose. */
export function useMarkAuthor(mark: DoseMark | null): string | null {
  const { t } = useTranslation();
  const { kind, ownerId } = useSubject();
  const getPersonName = usePersonName();
  if (!mark || (kind === 'own' && mark.updatedBy === ownerId)) return null;
  return t('health.dose.recordedBy', { name: getPersonName(mark.updatedBy) });
}
