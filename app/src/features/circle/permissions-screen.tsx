import type { CaregiverLink } from '@steady/domain/api/circle';
import { addPermissions, removePermissions } from '@steady/domain/circle/permission-sets';
import type { Permission } from '@steady/domain/access/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { useSyncStatus } from '../../data/sync/use-sync-state';
import { Button } from '../../ui/button';
import { useShowMessage } from '../../ui/messages';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { grantPermissions } from './grant-access';
import { LinkRoute } from './link-route';
import { PermissionsField } from './permissions-field';
import { queuePermissionRevocation } from './reduce-access';
import { UnsentReductions } from './unsent-reductions';

/** Only the differences are kept, so saving never undoes a change made on another device. */
interface PermissionChanges {
  added: Permission[];
  removed: Permission[];
}

function PermissionsForm({ link }: { link: CaregiverLink }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showMessage = useShowMessage();
  const isSynced = useSyncStatus() === 'synced';
  const [{ added, removed }, setChanges] = useState<PermissionChanges>({ added: [], removed: [] });
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const { name, permissions } = link;
  const hasChanges = added.length + removed.length > 0;

  function selectPermissions(selected: Permission[]): void {
    setChanges({
      added: selected.filter((permission) => !permissions.includes(permission)),
      removed: permissions.filter((permission) => !selected.includes(permission)),
    });
  }

  async function savePermissions(): Promise<void> {
    for (const permission of removed) await queuePermissionRevocation(workspace, link, permission);
    setChanges({ added, removed: [] });
    const status = await workspace.sync.syncNow();
    if (added.length > 0) await grantPermissions(workspace, link, added);
    showMessage(status === 'synced' ? { text: t('circle.link.saved') } : null);
    setIsConfirmingExit(false);
    navigateBack();
  }

  function discardChanges(): void {
    setIsConfirmingExit(false);
    navigateBack();
  }

  const saveButton = (
    <Button variant="primary" label={t('circle.link.save')} onPress={savePermissions} />
  );
  return (
    <Screen
      title={t('circle.link.allowed', { name })}
      subtitle={t('circle.link.noNotification', { name })}
      footer={saveButton}
      onBack={hasChanges ? () => setIsConfirmingExit(true) : undefined}
    >
      {!isSynced && <UnsentReductions />}
      <PermissionsField
        value={removePermissions(addPermissions(permissions, added), removed)}
        onChange={selectPermissions}
      />
      {isConfirmingExit && (
        <Sheet title={t('common.draftRestored')} onClose={() => setIsConfirmingExit(false)}>
          <Text>{t('circle.link.unsaved', { name })}</Text>
          {saveButton}
          <Button label={t('common.discardDraft')} onPress={discardChanges} />
        </Sheet>
      )}
    </Screen>
  );
}

export function PermissionsScreen() {
  return <LinkRoute>{(link) => <PermissionsForm link={link} />}</LinkRoute>;
}
