import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubjectProvider } from '../../data/subject/subject-provider';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { usePerson, useProfileIds, type Person } from './use-person';

/** Makes the route's managed profile the subject, or says that it no longer exists. */
export function ProfileRoute({ children }: { children: (profile: Person) => ReactNode }) {
  const { t } = useTranslation();
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const profile = usePerson(profileId);

  if (!useProfileIds().includes(profileId)) {
    return (
      <Screen title={t('family.title')}>
        <EmptyState
          title={t('family.profile.missingTitle')}
          text={t('family.profile.missingText')}
        />
      </Screen>
    );
  }
  if (profile.isLoading) return null;
  return <SubjectProvider subject={profile.subject}>{children(profile)}</SubjectProvider>;
}
