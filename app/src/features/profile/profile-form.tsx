import { profileSchema, type Profile } from '@steady/domain/entities/support';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { TextListField } from '../../ui/fields/text-list-field';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { DraftNotice } from '../forms/draft-notice';
import type { AppForm } from '../forms/use-app-form';
import { useDraftForm } from '../forms/use-draft-form';
import { SupportDetailsGate } from './support-details-gate';
import { useSaveProfile } from './use-support-details';

type EditableField = Exclude<keyof Profile, 'aboutMeFields'>;
type TextFieldName = keyof typeof IS_MULTILINE;

const IS_MULTILINE = {
  preferredName: false,
  pronouns: false,
  commNotes: true,
  diagnoses: true,
  allergies: true,
  helpMessage: true,
};

function isTextField(field: EditableField): field is TextFieldName {
  return field in IS_MULTILINE;
}

function pickFields(profile: Profile, fields: readonly EditableField[]): Partial<Profile> {
  return Object.fromEntries(fields.map((field) => [field, profile[field]]));
}

interface ProfileFieldProps {
  form: AppForm<Partial<Profile>, Profile>;
  field: EditableField;
}

function ProfileField({ form, field }: ProfileFieldProps) {
  const { t } = useTranslation();
  const labels = { label: t(`profile.fields.${field}`), hint: t(`profile.hints.${field}`) };
  if (isTextField(field)) {
    return <TextField {...labels} multiline={IS_MULTILINE[field]} {...form.bindField(field)} />;
  }
  return (
    <TextListField
      {...labels}
      isOrdered={field === 'crisisPlan'}
      getItemError={(index) => form.bindField(`${field}.${index}`).error}
      {...form.bindField(field)}
    />
  );
}

interface ProfileFormProps {
  draftName: string;
  title: string;
  saveLabel: string;
  /** Only these are saved, so the form cannot undo an edit of another field. */
  fields: readonly EditableField[];
  /** Shown above the field with that name. */
  headings?: Partial<Record<EditableField, ReactNode>>;
}

function LoadedProfileForm({
  profile,
  draftName,
  title,
  saveLabel,
  fields,
  headings,
}: ProfileFormProps & { profile: Profile }) {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const form = useDraftForm(draftName, {
    schema: profileSchema,
    initialValues: pickFields(profile, fields),
  });
  const submitProfile = () =>
    form.submitForm(async (values) => {
      await saveProfile(pickFields(values, fields));
      navigateBack();
    });

  return (
    <Screen
      title={title}
      subtitle={fields.length > 1 ? t('profile.allOptional') : undefined}
      footer={<Button variant="primary" label={saveLabel} onPress={submitProfile} />}
    >
      <DraftNotice form={form} />
      <Column gap={24}>
        {fields.map((field) => (
          <Fragment key={field}>
            {headings?.[field]}
            <ProfileField form={form} field={field} />
          </Fragment>
        ))}
      </Column>
    </Screen>
  );
}

/** A screen that edits some of the profile's fields. */
export function ProfileForm(props: ProfileFormProps) {
  return (
    <SupportDetailsGate title={props.title}>
      {({ profile }) => <LoadedProfileForm {...props} profile={profile} />}
    </SupportDetailsGate>
  );
}
