import { supportEntities } from '@steady/domain/entities/support';
import type { CrisisContact } from '@steady/domain/profile/support-details';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { DeleteButton } from '../../ui/delete-button';
import { TextField } from '../../ui/fields/text-field';
import { useShowMessage } from '../../ui/messages';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { DraftNotice } from '../forms/draft-notice';
import { useDraftForm } from '../forms/use-draft-form';
import { SupportDetailsGate } from '../profile/support-details-gate';

const contactFormSchema = supportEntities.crisisContact.schema.omit({ order: true });

interface ContactFormProps {
  title: string;
  contactId: string | undefined;
  contacts: CrisisContact[];
}

function ContactForm({ title, contactId, contacts }: ContactFormProps) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { writeEdits } = useSubject();
  const showMessage = useShowMessage();
  const contact = contacts.find(({ id }) => id === contactId);
  const form = useDraftForm(`crisisContact.${contactId ?? 'new'}`, {
    schema: contactFormSchema,
    initialValues: { name: contact?.name ?? '', phone: contact?.phone ?? '' },
  });

  const saveContact = () =>
    form.submitForm(async (values) => {
      const id = contact?.id ?? system.createId();
      const order = contact?.order ?? (contacts.at(-1)?.order ?? -1) + 1;
      await writeEdits([{ entity: 'crisisContact', id, data: { ...values, order } }]);
      navigateBack();
    });

  async function deleteContact(deleted: CrisisContact): Promise<void> {
    await writeEdits([{ entity: 'crisisContact', id: deleted.id, data: null }]);
    await form.clearDraft();
    showMessage({
      text: t('crisis.contacts.deleted', { name: deleted.name }),
      onUndo: () => writeEdits([{ entity: 'crisisContact', id: deleted.id, data: deleted }]),
    });
    navigateBack();
  }

  return (
    <Screen
      title={title}
      footer={<Button variant="primary" label={t('crisis.contacts.save')} onPress={saveContact} />}
    >
      <DraftNotice form={form} />
      <TextField
        label={t('crisis.contacts.name')}
        autoCapitalize="words"
        {...form.bindField('name')}
      />
      <TextField label={t('crisis.contacts.phone')} inputMode="tel" {...form.bindField('phone')} />
      {contact && (
        <DeleteButton label={t('crisis.contacts.delete')} onPress={() => deleteContact(contact)} />
      )}
    </Screen>
  );
}

export function ContactEditorScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const title = t(id ? 'crisis.contacts.edit' : 'crisis.contacts.add');
  return (
    <SupportDetailsGate title={title}>
      {({ contacts }) => <ContactForm title={title} contactId={id} contacts={contacts} />}
    </SupportDetailsGate>
  );
}
