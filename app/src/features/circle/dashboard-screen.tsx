import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { TwoColumns } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { RecentUpdates } from '../alerts/recent-updates';
import { DoseConflictPanels } from '../family/dose-conflicts';
import { UnmarkedDoses } from '../health/doses/unmarked-doses';
import { DashboardSections } from '../insights/dashboard-sections';
import { DashboardLinks } from './dashboard-links';
import { useLinkedPerson } from './linked-person-context';
import { DuplicateNameNotice, NicknameButton } from './nickname-controls';
import { UnlinkButton } from './unlink-button';
import { useFormatAge } from './use-format-age';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { viewAs } = useSubject();
  const person = useLinkedPerson();
  const formatAge = useFormatAge();
  if (!person) throw new Error('DashboardScreen must be rendered inside PersonLayout');
  const { name, linkId, lastSyncAt, isGuardian } = person;
  const subtitle =
    lastSyncAt === null ? undefined : t('circle.people.lastNews', { age: formatAge(lastSyncAt) });

  return (
    <Screen width="full" title={name} subtitle={subtitle}>
      {!viewAs && person.isNameDuplicate && <DuplicateNameNotice person={person} />}
      <TwoColumns
        first={
          <>
            <DoseConflictPanels dayCount={1} />
            <UnmarkedDoses />
            <DashboardSections />
          </>
        }
        second={
          <>
            <DashboardLinks name={name} />
            <RecentUpdates />
          </>
        }
      />
      {!viewAs && !person.isNameDuplicate && <NicknameButton variant="plain" person={person} />}
      {!viewAs && !isGuardian && <UnlinkButton linkId={linkId} name={name} side="asCaregiver" />}
    </Screen>
  );
}
