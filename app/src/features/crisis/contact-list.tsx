import type { SupportDetails } from '@steady/domain/profile/support-details';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { List } from '../../ui/list';
import { PhoneRow } from './phone-row';

export function ContactList({ details: { profile, contacts } }: { details: SupportDetails }) {
  const { t } = useTranslation();
  // The prepared message speaks for its owner, so a caregiver starts with a blank one.
  const isLinked = useSubject().kind === 'linked';
  const textBody = isLinked ? '' : profile.helpMessage || t('crisis.message.default');
  return (
    <List>
      {contacts.map(({ id, name, phone }) => (
        <PhoneRow
          key={id}
          name={name}
          detail={phone}
          callNumber={phone}
          textNumber={phone}
          textBody={textBody}
        />
      ))}
    </List>
  );
}
