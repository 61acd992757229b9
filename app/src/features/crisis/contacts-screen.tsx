import {
  buildMoveContactUpEdits,
  type SupportDetails,
} from '@steady/domain/profile/support-details';
import { router } from 'expo-router';
import Plus from '@lucide/icons/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List, ListRow } from '../../ui/list';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Picture } from '../pictures/picture';
import { useSupportDetails } from '../profile/use-support-details';

function EditableContacts({ details: { profile, contacts } }: { details: SupportDetails }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();

  if (contacts.length === 0) {
    return (
      <EmptyState
        picture={<Picture picture="telephone-receiver" size={72} />}
        title={t('crisis.contacts.empty')}
        text={t('profile.sections.contacts.empty')}
      />
    );
  }
  return (
    <>
      <Text variant="secondary">{t('crisis.contacts.editHint')}</Text>
      <List>
        {contacts.map(({ id, name, phone }, index) => (
          <ListRow
            key={id}
            title={name}
            detail={phone}
            onPress={() => router.push({ pathname: '/profile/contact', params: { id } })}
            actions={
              index > 0 && (
                <Button
                  size="small"
                  label={t('common.moveUp')}
                  spokenLabel={`${t('common.moveUp')}: ${name}`}
                  onPress={() => writeEdits(buildMoveContactUpEdits(contacts, index))}
                />
              )
            }
          />
        ))}
      </List>
      <List>
        <ListRow
          title={t('profile.fields.helpMessage')}
          detail={profile.helpMessage || t('crisis.message.default')}
          onPress={() => router.push('/profile/message')}
        />
      </List>
    </>
  );
}

export function ContactsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('profile.sections.contacts.title')}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('crisis.contacts.add')}
          onPress={() => router.push('/profile/contact')}
        />
      }
    >
      <ReadView read={useSupportDetails()}>
        {(details) => <EditableContacts details={details} />}
      </ReadView>
    </Screen>
  );
}
