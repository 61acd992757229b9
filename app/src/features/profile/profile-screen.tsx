import { listSections, type SupportDetails } from '@steady/domain/profile/support-details';
import { router } from 'expo-router';
import IdCard from '@lucide/icons/icons/id-card';
import Pencil from '@lucide/icons/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useCanWrite } from '../../data/subject/use-can-write';
import { Button } from '../../ui/button';
import { Panel, Section, TwoColumns } from '../../ui/layout';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ContactList } from '../crisis/contact-list';
import { CrisisPlan, hasCrisisPlan } from '../crisis/crisis-plan';
import { DetailSections } from './detail-sections';
import { PERSONAL_FIELDS } from './personal-fields';
import { useSupportDetails } from './use-support-details';

const EDITOR_ROUTES = {
  details: '/profile/edit',
  plan: '/profile/plan',
  contacts: '/profile/contacts',
};

interface ProfileSectionProps {
  name: keyof typeof EDITOR_ROUTES;
  isEmpty: boolean;
  children: ReactNode;
}

function ProfileSection({ name, isEmpty, children }: ProfileSectionProps) {
  const { t } = useTranslation();
  const canEdit = useCanWrite('profile');
  const editButton = (
    <Button
      size="small"
      variant="plain"
      icon={Pencil}
      label={t('common.edit')}
      spokenLabel={t(`profile.sections.${name}.edit`)}
      onPress={() => router.push(EDITOR_ROUTES[name])}
    />
  );
  return (
    <Section title={t(`profile.sections.${name}.title`)} action={canEdit && editButton}>
      {isEmpty ? (
        <Panel>
          <Text color="mutedForeground">
            {t(canEdit ? `profile.sections.${name}.empty` : 'profile.nothingAdded')}
          </Text>
        </Panel>
      ) : (
        children
      )}
    </Section>
  );
}

function ProfileSections({ details }: { details: SupportDetails }) {
  const sections = listSections(details, PERSONAL_FIELDS);
  return (
    <TwoColumns
      first={
        <ProfileSection name="details" isEmpty={sections.length === 0}>
          <Panel gap={16}>
            <DetailSections sections={sections} />
          </Panel>
        </ProfileSection>
      }
      second={
        <>
          <ProfileSection name="plan" isEmpty={!hasCrisisPlan(details)}>
            <CrisisPlan details={details} />
          </ProfileSection>
          <ProfileSection name="contacts" isEmpty={details.contacts.length === 0}>
            <ContactList details={details} />
          </ProfileSection>
        </>
      }
    />
  );
}

/** Read-only for a linked person. */
export function ProfileScreen() {
  const { t } = useTranslation();
  const isLinked = useSubject().kind === 'linked';
  return (
    <Screen
      width="full"
      title={t(isLinked ? 'profile.sharedTitle' : 'profile.title')}
      subtitle={t(isLinked ? 'profile.sharedSubtitle' : 'profile.allOptional')}
      footer={
        !isLinked && (
          <Button
            variant="primary"
            icon={IdCard}
            label={t('profile.aboutMe.show')}
            onPress={() => router.push('/about-me')}
          />
        )
      }
    >
      <ReadView read={useSupportDetails()}>
        {(details) => <ProfileSections details={details} />}
      </ReadView>
    </Screen>
  );
}
