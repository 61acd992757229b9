import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { profileDetailsSchema, type ProfileDetails } from '@steady/domain/family/profile-details';
import { LANGUAGES } from '@steady/domain/fields';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createProfile } from '../../data/profiles/create-profile';
import { loadDevicePeople } from '../../data/profiles/device-people';
import { useScopedQuery } from '../../data/queries/use-scoped-query';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/fields/choice-field';
import { TextField } from '../../ui/fields/text-field';
import { navigateBack } from '../../ui/navigation';
import { ReadGate } from '../../ui/read-gate';
import { Screen } from '../../ui/screen';
import { DraftNotice } from '../forms/draft-notice';
import { useDraftForm } from '../forms/use-draft-form';
import { PictureField } from '../pictures/picture-field';
import { ProfileRoute } from './profile-route';
import { findUnusedPicture } from './unused-picture';
import { useUniqueNameSchema } from './use-unique-name-schema';

interface ProfileEditorProps {
  /** Absent for a new profile. */
  profileId?: string;
  title: string;
  draftName: string;
  initialValues: ProfileDetails;
  onSave: (details: ProfileDetails) => Promise<void>;
}

function ProfileEditor({ profileId, title, draftName, initialValues, onSave }: ProfileEditorProps) {
  const { t } = useTranslation();
  const schema = useUniqueNameSchema(profileDetailsSchema, profileId);
  const form = useDraftForm(draftName, { schema, initialValues });
  return (
    <Screen
      title={title}
      footer={
        <Button
          variant="primary"
          label={t('family.editor.save')}
          onPress={() => form.submitForm(onSave)}
        />
      }
    >
      <DraftNotice form={form} />
      <TextField
        label={t('family.editor.name')}
        autoCapitalize="words"
        {...form.bindField('displayName')}
      />
      <PictureField
        label={t('family.editor.picture')}
        hint={t('family.editor.pictureHint')}
        {...form.bindField('picture')}
      />
      <ChoiceField
        label={t('family.editor.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        {...form.bindField('language')}
      />
    </Screen>
  );
}

export function NewProfileScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const device = useDevice();
  const { language } = useViewer().preferences;
  const read = useScopedQuery(['local', null, 'unusedPicture'], () =>
    loadDevicePeople(workspace).then(findUnusedPicture),
  );

  async function saveProfile(details: ProfileDetails): Promise<void> {
    router.replace(`/family/${await createProfile(workspace, device, details)}`);
  }

  return (
    <ReadGate title={t('family.list.add')} read={read}>
      {(name) => (
        <ProfileEditor
          title={t('family.list.add')}
          draftName="newProfile"
          initialValues={{ displayName: '', picture: { kind: 'bundled', name }, language }}
          onSave={saveProfile}
        />
      )}
    </ReadGate>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { language } = useViewer().preferences;
  return (
    <ProfileRoute>
      {({ id, subject, name, picture, preferences }) => (
        <ProfileEditor
          profileId={id}
          title={t('family.editor.editTitle')}
          draftName="profileDetails"
          initialValues={{
            displayName: name,
            picture,
            language: preferences?.language ?? language,
          }}
          onSave={(data) =>
            subject
              .writeEdits([{ entity: 'preferences', id: SINGLETON_ID, data }])
              .then(navigateBack)
          }
        />
      )}
    </ProfileRoute>
  );
}
