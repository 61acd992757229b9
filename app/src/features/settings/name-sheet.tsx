import { accountEndpoints } from '@steady/domain/api/accounts';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Sheet } from '../../ui/sheet';
import { useUniqueNameSchema } from '../family/use-unique-name-schema';
import { useAppForm } from '../forms/use-app-form';

const nameSchema = accountEndpoints.signUp.input.pick({ displayName: true });

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { subject, preferences, updatePreferences } = useViewer();
  const form = useAppForm({
    schema: useUniqueNameSchema(nameSchema, subject.ownerId),
    initialValues: { displayName: preferences.displayName },
  });
  const saveName = () => form.submitForm((values) => updatePreferences(values).then(onClose));
  return (
    <Sheet title={t('settings.changeName')} closeLabel={t('common.cancel')} onClose={onClose}>
      <TextField
        label={t('accounts.name')}
        hint={t('accounts.nameHint')}
        {...form.bindField('displayName')}
      />
      <Button variant="primary" label={t('settings.saveName')} onPress={saveName} />
    </Sheet>
  );
}
