import { SAFETY_PLAN_FIELDS } from '@steady/domain/entities/support';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PERSONAL_FIELDS } from './personal-fields';
import { ProfileForm } from './profile-form';

export function ProfileEditorScreen() {
  const { t } = useTranslation();
  return (
    <ProfileForm
      draftName="profile"
      title={t('profile.sections.details.edit')}
      saveLabel={t('profile.save')}
      fields={PERSONAL_FIELDS}
    />
  );
}

export function StrategiesEditorScreen() {
  const { t } = useTranslation();
  return (
    <ProfileForm
      draftName="calmingStrategies"
      title={t('calm.strategies')}
      saveLabel={t('calm.saveStrategies')}
      fields={['calmingStrategies']}
    />
  );
}

export function HelpMessageEditorScreen() {
  const { t } = useTranslation();
  return (
    <ProfileForm
      draftName="helpMessage"
      title={t('crisis.message.edit')}
      saveLabel={t('crisis.message.save')}
      fields={['helpMessage']}
    />
  );
}

export function PlanEditorScreen() {
  const { t } = useTranslation();
  const safetyPlanHeading = (
    <Column gap={4}>
      <Text variant="heading" headingLevel={2}>
        {t('crisis.plan.safetyPlan')}
      </Text>
      <Text color="mutedForeground">{t('crisis.plan.safetyPlanHint')}</Text>
    </Column>
  );
  return (
    <ProfileForm
      draftName="crisisPlan"
      title={t('profile.sections.plan.title')}
      saveLabel={t('crisis.plan.save')}
      fields={['crisisPlan', 'whatHelps', 'whatMakesItWorse', ...SAFETY_PLAN_FIELDS]}
      headings={{ warningSigns: safetyPlanHeading }}
    />
  );
}
