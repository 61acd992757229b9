import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useViewer } from '../../data/subject/viewer';
import { LinkedPersonContext } from './linked-person-context';
import { knownLinksValue } from './sync-links';

/**
 * Returns a function that names a record's `updatedBy`. The viewer's present and former caregivers
 * are known offline. Anyone unknown is "a caregiver".
 */
export function usePersonName(): (personId: string) => string {
  const { t } = useTranslation();
  const { subject, preferences } = useViewer();
  const { person, authors } = use(LinkedPersonContext);
  const [known] = useLocalValue(knownLinksValue);
  const people = [
    { id: subject.ownerId, name: preferences.displayName },
    ...(person ? [person] : []),
    ...authors,
    ...(known?.caregiverLinks ?? []).map(({ caregiverId, name }) => ({ id: caregiverId, name })),
  ];
  return (personId) => people.find(({ id }) => id === personId)?.name || t('circle.unknownPerson');
}
