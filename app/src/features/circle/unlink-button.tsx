import { router } from 'expo-router';
import Unlink from '@lucide/icons/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Text } from '../../ui/text';
import { queueLinkRevocation } from './reduce-access';

interface UnlinkButtonProps {
  linkId: string;
  /** The other person's name. */
  name: string;
  side: 'asRecipient' | 'asCaregiver';
}

/** It asks first: linking again takes both people, so there can be no Undo. */
export function UnlinkButton({ linkId, name, side }: UnlinkButtonProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { role } = useViewer().preferences;
  const [isConfirming, setIsConfirming] = useState(false);

  async function revokeLink(): Promise<void> {
    await queueLinkRevocation(workspace, linkId);
    setIsConfirming(false);
    // Circle says whether the change is in effect yet. It is a caregiver's home screen.
    router.dismissTo(role === 'caregiver' ? '/' : '/circle');
  }

  return (
    <>
      <Button
        variant="plain"
        icon={Unlink}
        label={t('circle.unlink.action', { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('circle.unlink.title', { name })}
          confirmLabel={t('circle.unlink.confirm')}
          cancelLabel={t('circle.unlink.keep')}
          onConfirm={revokeLink}
          onCancel={() => setIsConfirming(false)}
        >
          <Text>{t(`circle.unlink.${side}`, { name })}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
