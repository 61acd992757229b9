import type { SupportDetails } from '@steady/domain/profile/support-details';
import { router } from 'expo-router';
import IdCard from '@lucide/icons/icons/id-card';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import Plus from '@lucide/icons/icons/plus';
import User from '@lucide/icons/icons/user';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { Row, Section } from '../../ui/layout';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme/theme';
import { AlertCaregivers } from '../alerts/alert-caregivers';
import { useSupportDetails } from '../profile/use-support-details';
import { HiddenInSimpleMode } from '../simple-mode/hidden-in-simple-mode';
import { ContactList } from './contact-list';
import { CrisisPlan, hasCrisisPlan } from './crisis-plan';
import { EmergencyButton } from './emergency-button';
import { Helplines } from './helplines';
import { useEmergencySettings } from './use-emergency-settings';

function PlanAndContacts({ details }: { details: SupportDetails }) {
  const { t } = useTranslation();
  const { isSimpleMode } = useViewer();
  const renderAddButton = (label: string, route: string) => (
    <Button icon={Plus} label={label} onPress={() => router.push(route)} />
  );
  return (
    <>
      {(hasCrisisPlan(details) || !isSimpleMode) && (
        <Section title={t('crisis.plan.title')}>
          {hasCrisisPlan(details) ? (
            <CrisisPlan isCollapsible details={details} />
          ) : (
            renderAddButton(t('crisis.plan.write'), '/profile/plan')
          )}
        </Section>
      )}
      {(details.contacts.length > 0 || !isSimpleMode) && (
        <Section title={t('crisis.contacts.title')}>
          {details.contacts.length > 0 ? (
            <ContactList details={details} />
          ) : (
            renderAddButton(t('crisis.contacts.add'), '/profile/contact')
          )}
        </Section>
      )}
    </>
  );
}

function ProfileButtons() {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Button
        grow={1}
        icon={IdCard}
        label={t('profile.aboutMe.title')}
        onPress={() => router.push('/about-me')}
      />
      <HiddenInSimpleMode>
        <Button
          grow={1}
          icon={User}
          label={t('profile.title')}
          onPress={() => router.push('/profile')}
        />
      </HiddenInSimpleMode>
    </Row>
  );
}

export function CrisisScreen() {
  const { t } = useTranslation();
  const { account } = useWorkspace();
  const { isLargeText } = useTheme();
  const { emergencyNumber, hasTraveled } = useEmergencySettings();
  // With large text, the question about the country would fill the screen if it did not scroll.
  const isPinned = !isLargeText || (!!emergencyNumber && !hasTraveled);
  const read = useSupportDetails();
  const prefersCards = useViewer().preferences.commStyle === 'cards';
  const cardButton = (
    <Button
      size="large"
      variant={prefersCards ? 'primary' : 'secondary'}
      icon={LayoutGrid}
      label={t('crisis.showCard')}
      onPress={() =>
        router.push({ pathname: '/cards/show', params: { text: t('crisis.cardText') } })
      }
    />
  );

  return (
    <Screen hidesGetHelp title={t('common.getHelp')} mainAction={isPinned && <EmergencyButton />}>
      {!isPinned && <EmergencyButton />}
      {prefersCards && cardButton}
      <AlertCaregivers />
      {account && (
        <ReadView read={read}>{(details) => <PlanAndContacts details={details} />}</ReadView>
      )}
      <Helplines />
      {!prefersCards && cardButton}
      {account && <ProfileButtons />}
    </Screen>
  );
}
