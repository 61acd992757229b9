import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { getReadValue } from '../../data/queries/read';
import { useSubjectQuery } from '../../data/queries/use-records';
import { useWorkspace } from '../../data/session/session-context';
import { managedOwnerIdsValue } from '../../data/session/workspace';
import { createLocalSubject } from '../../data/subject/subject';

export function useProfileIds(): string[] {
  return useLocalValue(managedOwnerIdsValue)[0];
}

export type Person = ReturnType<typeof usePerson>;

/** Anyone whose records are on this device, whoever the viewer is. */
export function usePerson(id: string) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const subject = useMemo(() => createLocalSubject(workspace, id), [workspace, id]);
  const read = useSubjectQuery(subject, ['viewer'], (reader) =>
    reader.get('preferences', SINGLETON_ID),
  );
  const preferences = getReadValue(read);
  const isLoading = read.status === 'loading';
  const name = preferences?.displayName ?? (isLoading ? '' : t('family.list.unnamed'));
  return { id, subject, preferences, isLoading, name, picture: preferences?.picture ?? null };
}
