import type { Permission } from '@steady/domain/access/permissions';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useSubject } from '../../data/subject/subject';
import type { FieldProps } from '../../ui/fields/field';
import { ToggleField } from '../../ui/fields/toggle-field';
import { useCaregiverLinks } from './use-caregiver-links';

/** Says who can see a record that is marked "Only me". */
export function useOnlyMeText(): string {
  const { t } = useTranslation();
  return t(
    useSubject().kind === 'managed' ? 'circle.onlyMe.guardiansOnly' : 'circle.onlyMe.hidden',
  );
}

interface OnlyMeFieldProps extends Omit<FieldProps<boolean>, 'label'> {
  /** The permission that reveals the record while the switch is off. */
  permission: Permission;
}

export function OnlyMeField({ permission, ...field }: OnlyMeFieldProps) {
  const { t } = useTranslation();
  const onHint = useOnlyMeText();
  const names = (getReadValue(useCaregiverLinks()) ?? [])
    .filter(({ status, isGuardian }) => status === 'active' && !isGuardian)
    .filter(({ permissions }) => permissions.includes(permission))
    .map(({ name }) => name)
    .join(', ');
  const offHint = names ? t('circle.onlyMe.sharedWith', { names }) : t('circle.onlyMe.off');
  return (
    <ToggleField {...field} label={t('common.onlyMe')} hint={field.value ? onHint : offHint} />
  );
}
