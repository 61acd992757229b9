import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { TwoColumns } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RecentUpdates } from '../alerts/recent-updates';
import { DoseConflictPanels } from '../family/dose-conflicts';
import { useOtherZoneText } from '../family/use-other-zone-text';
import { UnmarkedDoses } from '../health/doses/unmarked-doses';
import { DashboardSections } from '../insights/dashboard-sections';
import { DashboardLinks } from './dashboard-links';
import { useLinkedPerson } from './linked-person-context';
import { DuplicateNameNotice, NicknameButton } from './nickname-controls';
import { UnlinkButton } from './unlink-button';
import { useFormatAge } from './use-format-age';

/** Every time on the person's screens is in their zone. */
function OtherZoneNote({ name }: { name: string }) {
  const text = useOtherZoneText(name);
  return text !== null && <Text variant="strong">{text}</Text>;
}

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
      <OtherZoneNote name={name} />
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
