import { ABOUT_ME_FIELDS, type AboutMeField } from '@steady/domain/entities/support';
import {
  listAboutMeSections,
  listSections,
  type SupportDetails,
} from '@steady/domain/profile/support-details';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ToggleField } from '../../ui/fields/toggle-field';
import { Panel, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useWakeLock } from '../../ui/use-wake-lock';
import { MAX_PINNED_TEXT_SCALE } from '../../ui/theme/theme';
import { Picture } from '../pictures/picture';
import { HiddenInSimpleMode } from '../simple-mode/hidden-in-simple-mode';
import { ReadAloudButton } from '../speech/read-aloud-button';
import { DetailSections } from './detail-sections';
import { SupportDetailsGate } from './support-details-gate';
import { useSaveProfile } from './use-support-details';

function FieldsSheet({ details, onClose }: { details: SupportDetails; onClose: () => void }) {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const { aboutMeFields } = details.profile;

  function setFieldShown(field: AboutMeField, isShown: boolean): Promise<void> {
    const otherFields = aboutMeFields.filter((other) => other !== field);
    return saveProfile({ aboutMeFields: isShown ? [...otherFields, field] : otherFields });
  }

  return (
    <Sheet title={t('profile.aboutMe.choose')} onClose={onClose}>
      <List>
        {listSections(details, ABOUT_ME_FIELDS).map(({ field }) => (
          <ToggleField
            key={field}
            role="checkbox"
            label={t(`profile.fields.${field}`)}
            value={aboutMeFields.includes(field)}
            onChange={(isShown) => setFieldShown(field, isShown)}
          />
        ))}
      </List>
    </Sheet>
  );
}

function EmptyCard() {
  const { t } = useTranslation();
  const { account } = useWorkspace();
  return (
    <EmptyState
      picture={<Picture picture="identification-card" size={72} />}
      title={t('profile.aboutMe.empty')}
      text={t(account ? 'profile.aboutMe.emptyHint' : 'profile.aboutMe.needsAccount')}
    >
      <HiddenInSimpleMode>
        <Button
          variant="primary"
          label={t(account ? 'profile.sections.details.edit' : 'profile.aboutMe.signIn')}
          onPress={() => router.push(account ? '/profile/edit' : '/welcome')}
        />
      </HiddenInSimpleMode>
    </EmptyState>
  );
}

function AboutMeCard({ details }: { details: SupportDetails }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const sections = listAboutMeSections(details);
  const hasDetails = listSections(details, ABOUT_ME_FIELDS).length > 0;
  const spokenText = sections
    .map(({ field, lines }) => `${t(`profile.fields.${field}`)}: ${lines.join(', ')}.`)
    .join('\n');
  useWakeLock();

  return (
    <Screen
      title={t('profile.aboutMe.title')}
      mainAction={
        sections.length > 0 && (
          <ReadAloudButton
            size="large"
            variant="primary"
            maxTextScale={MAX_PINNED_TEXT_SCALE}
            text={spokenText}
          />
        )
      }
    >
      {sections.length > 0 ? (
        <Panel tone="tint" gap={20}>
          <DetailSections sections={sections} variant="heading" />
        </Panel>
      ) : (
        <EmptyCard />
      )}
      {hasDetails && (
        <HiddenInSimpleMode>
          <Row wrap>
            <Button
              grow={1}
              label={t('profile.aboutMe.choose')}
              onPress={() => setIsChoosing(true)}
            />
            <Button
              grow={1}
              label={t('profile.title')}
              onPress={() => router.navigate('/profile')}
            />
          </Row>
        </HiddenInSimpleMode>
      )}
      {isChoosing && <FieldsSheet details={details} onClose={() => setIsChoosing(false)} />}
    </Screen>
  );
}

export function AboutMeScreen() {
  const { t } = useTranslation();
  return (
    <SupportDetailsGate title={t('profile.aboutMe.title')}>
      {(details) => <AboutMeCard details={details} />}
    </SupportDetailsGate>
  );
}
