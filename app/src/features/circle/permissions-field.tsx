import type { Permission } from '@steady/domain/access/permissions';
import { addPermissions, removePermissions } from '@steady/domain/circle/permission-sets';
import Lock from '@lucide/icons/icons/lock';
import { useTranslation } from 'react-i18next';
import { ToggleField } from '../../ui/fields/toggle-field';
import { Section } from '../../ui/layout';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

const GROUPS = [
  { name: 'help', permissions: ['crisisAlerts', 'supportDetails'] },
  { name: 'routines', permissions: ['routinesView', 'routinesEdit'] },
  { name: 'health', permissions: ['health', 'recordDoses'] },
  { name: 'day', permissions: ['emotions', 'activity', 'location'] },
] as const;

interface PermissionsFieldProps {
  value: Permission[];
  onChange: (value: Permission[]) => void;
}

export function PermissionsField({ value, onChange }: PermissionsFieldProps) {
  const { t } = useTranslation();

  function togglePermission(permission: Permission, isTicked: boolean): void {
    const changed = [permission];
    onChange(isTicked ? addPermissions(value, changed) : removePermissions(value, changed));
  }

  return (
    <>
      {GROUPS.map(({ name, permissions }) => (
        <Section key={name} title={t(`circle.permissionGroups.${name}`)}>
          <List>
            {permissions.map((permission) => (
              <ToggleField
                key={permission}
                role="checkbox"
                label={t(`circle.permissions.${permission}.label`)}
                hint={t(`circle.permissions.${permission}.hint`)}
                value={value.includes(permission)}
                onChange={(isTicked) => togglePermission(permission, isTicked)}
              />
            ))}
          </List>
        </Section>
      ))}
      <Text variant="secondary">{t('circle.lastSyncShared')}</Text>
      <Notice
        tone="tint"
        icon={Lock}
        title={t('circle.neverShared.title')}
        text={t('circle.neverShared.text')}
      />
    </>
  );
}
