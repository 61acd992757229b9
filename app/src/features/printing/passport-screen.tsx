import { ABOUT_ME_FIELDS } from '@steady/domain/entities/support';
import { listSections, loadSupportDetails } from '@steady/domain/profile/support-details';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { ReadView } from '../../ui/read-view';
import { Picture } from '../pictures/picture';
import { DocumentScreen } from './document-screen';
import { renderPassport } from './documents/passport';
import { layOutPassport } from './documents/passport-layout';
import { SectionsField } from './sections-field';

const HEADER_FIELDS = ['preferredName', 'pronouns'];
const DEFAULT_FIELDS = ['picture', 'allergies', 'contacts'];
const PASSPORT_FIELDS = [...ABOUT_ME_FIELDS, 'warningSigns'] as const;

/** Starts with `DEFAULT_FIELDS` and the sections that the user chose for their About me card. */
export function PassportScreen() {
  const { t } = useTranslation();
  const { displayName, picture } = useViewer().preferences;
  const [chosenFields, setChosenFields] = useState<string[] | null>(null);
  const read = useRecordQuery(['supportDetails'], loadSupportDetails);
  const details = getReadValue(read);

  const availableSections = details ? listSections(details, PASSPORT_FIELDS) : [];
  const fields = chosenFields ?? [...DEFAULT_FIELDS, ...(details?.profile.aboutMeFields ?? [])];
  const chosenSections = availableSections.filter(({ field }) => fields.includes(field));
  const getHeaderText = (name: string) =>
    chosenSections.find(({ field }) => field === name)?.lines[0] ?? '';
  const passport = {
    name: details?.profile.preferredName ? getHeaderText('preferredName') : displayName,
    pronouns: getHeaderText('pronouns'),
    picture: fields.includes('picture') ? picture : null,
    sections: chosenSections.filter(({ field }) => !HEADER_FIELDS.includes(field)),
  };
  const options = [
    ...(picture ? [{ value: 'picture', label: t('printing.passport.picture') }] : []),
    ...availableSections.map(({ field }) => ({
      value: field,
      label: t(`profile.fields.${field}`),
    })),
  ];

  return (
    <DocumentScreen
      title={t('printing.passport.title')}
      renderDocument={
        chosenSections.length > 0 ? (context) => renderPassport(passport, context) : null
      }
    >
      <ReadView read={read}>
        {() =>
          availableSections.length > 0 ? (
            <SectionsField options={options} value={fields} onChange={setChosenFields} />
          ) : (
            <EmptyState
              picture={<Picture picture="identification-card" size={64} />}
              title={t('printing.passport.emptyTitle')}
              text={t('printing.passport.emptyText')}
            />
          )
        }
      </ReadView>
      {!layOutPassport(passport.sections).fitsOnePage && (
        <Notice
          title={t('printing.passport.tooLongTitle')}
          text={t('printing.passport.tooLongText')}
        />
      )}
      <Button label={t('printing.passport.openProfile')} onPress={() => router.push('/profile')} />
    </DocumentScreen>
  );
}
