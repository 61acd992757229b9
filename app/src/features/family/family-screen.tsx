import { router } from 'expo-router';
import Plus from '@lucide/icons/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Picture } from '../pictures/picture';
import { PersonPicture } from './person-picture';
import { usePerson, useProfileIds } from './use-person';

function ProfileRow({ id }: { id: string }) {
  const person = usePerson(id);
  return (
    <ListRow
      title={person.name}
      leading={<PersonPicture person={person} size={56} />}
      onPress={() => router.push(`/family/${id}`)}
    />
  );
}

export function FamilyScreen() {
  const { t } = useTranslation();
  const profileIds = useProfileIds();
  return (
    <Screen
      title={t('family.title')}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('family.list.add')}
          onPress={() => router.push('/family/new')}
        />
      }
    >
      {profileIds.length === 0 ? (
        <EmptyState
          picture={<Picture picture="teddy-bear" size={72} />}
          title={t('family.list.emptyTitle')}
          text={t('family.list.emptyText')}
        />
      ) : (
        <Section title={t('family.list.profiles')}>
          <List>
            {profileIds.map((id) => (
              <ProfileRow key={id} id={id} />
            ))}
          </List>
        </Section>
      )}
    </Screen>
  );
}
