import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useWorkspace } from '../../data/session/session-context';
import { SubjectProvider } from '../../data/subject/subject-provider';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { List, ListRow } from '../../ui/list';
import { openDestination } from '../family/destination';
import { PersonPicture } from '../family/person-picture';
import { usePerson, type Person } from '../family/use-person';
import { useRecentUnmarkedDoses } from '../health/doses/use-recent-unmarked-doses';
import { formatPersonPath } from './person-path';

function useUnmarkedDoseText(): string | undefined {
  const { t } = useTranslation();
  const { formatInstantTime } = useFormatter();
  const read = useRecentUnmarkedDoses();
  if (read.status === 'failed') return t('common.loadFailed');
  const dose = getReadValue(read)?.at(-1);
  return (
    dose && t('circle.people.unmarkedDose', { time: formatInstantTime(dose.dueAt, dose.zone) })
  );
}

function ProfileRowContent({ person }: { person: Person }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { id, name } = person;
  return (
    <ListRow
      leading={<PersonPicture person={person} size={44} />}
      title={name}
      detail={useUnmarkedDoseText() ?? t('circle.people.openDay')}
      onPress={() => openDestination(workspace, { viewerId: id, path: '/' })}
      actions={
        <Button
          size="small"
          label={t('circle.people.overview')}
          spokenLabel={`${t('circle.people.overview')}: ${name}`}
          onPress={() => router.push(formatPersonPath({ ownerId: id }))}
        />
      }
    />
  );
}

function ProfileRow({ id }: { id: string }) {
  const person = usePerson(id);
  return (
    <SubjectProvider subject={person.subject}>
      <ProfileRowContent person={person} />
    </SubjectProvider>
  );
}

/** Managed profiles are read from this device, so a guardian finds them and their doses offline. */
export function ProfileList({ profileIds }: { profileIds: string[] }) {
  return (
    <List>
      {profileIds.map((id) => (
        <ProfileRow key={id} id={id} />
      ))}
    </List>
  );
}
