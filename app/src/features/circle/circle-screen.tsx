import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useViewer } from '../../data/subject/viewer';
import { TwoColumns } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { OpenAlerts } from '../alerts/open-alerts';
import { CaregiverSection } from './caregiver-section';
import { MIN_LONG_LIST_LENGTH } from './people-list';
import { PeopleSection } from './people-section';
import { UnsentReductions } from './unsent-reductions';

/** Anyone can both support and be supported. The role only decides which comes first. */
export function CircleScreen({ kind = 'tab' }: { kind?: 'tab' | 'page' }) {
  const { t } = useTranslation();
  const { subject, preferences } = useViewer();
  const isCaregiver = preferences.role === 'caregiver';
  const caregivers = <CaregiverSection isPrimary={!isCaregiver} />;
  // A managed profile must not see the people whom its guardian supports.
  const isAccountHolder = subject.kind === 'own';
  const people = isAccountHolder && <PeopleSection isPrimary={isCaregiver} />;
  const [first, second] = isCaregiver ? [people, caregivers] : [caregivers, people];
  // A long list has two columns of its own.
  const peopleCount = getReadValue(useRemoteQuery('listLinkedPeople', {}))?.people.length ?? 0;
  const hasLongList = peopleCount >= MIN_LONG_LIST_LENGTH;

  return (
    <Screen kind={kind} width="full" title={t('circle.title')}>
      {isAccountHolder && <OpenAlerts />}
      <UnsentReductions />
      {hasLongList ? (
        <>
          {first}
          {second}
        </>
      ) : (
        <TwoColumns first={first} second={second} />
      )}
    </Screen>
  );
}

export function CirclePage() {
  return <CircleScreen kind="page" />;
}
