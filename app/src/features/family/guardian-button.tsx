import type { CaregiverLink } from '@steady/domain/api/circle';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import ShieldOff from '@lucide/icons/icons/shield-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { Button } from '../../ui/button';
import { navigateBack } from '../../ui/navigation';
import { useCaregiverLinks } from '../circle/use-caregiver-links';
import { PasswordSheet } from './password-sheet';

/** Makes a managed profile's caregiver a guardian, or removes a guardian who is not the last. */
export function GuardianButton({ link }: { link: CaregiverLink }) {
  const { t } = useTranslation();
  const { callApi, signals, sync, personId } = useWorkspace();
  const { kind } = useSubject();
  const links = getReadValue(useCaregiverLinks()) ?? [];
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: linkId, name, isGuardian } = link;
  const hasOtherGuardian = links.some(
    (other) => other.id !== linkId && other.isGuardian && other.status === 'active',
  );
  if (kind !== 'managed' || !hasOtherGuardian) return null;

  const removal = link.caregiverId === personId ? 'leave' : 'remove';
  const change = isGuardian ? removal : 'add';
  const title = t(`family.guardians.${change}`, { name });

  async function confirmChange(password: string): Promise<void> {
    // Whatever is unsent can be sent only while this account is still a guardian.
    if (change === 'leave') await sync.syncNow();
    await callApi(isGuardian ? 'removeGuardian' : 'addGuardian', { linkId, password });
    setIsConfirming(false);
    if (change === 'remove') navigateBack();
    signals.emit({ topic: 'account' });
  }

  return (
    <>
      <Button
        icon={isGuardian ? ShieldOff : ShieldCheck}
        label={title}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <PasswordSheet
          title={title}
          effect={t(`family.guardians.${change}Effect`, { name })}
          actionLabel={t(`family.guardians.${isGuardian ? 'remove' : 'add'}Action`)}
          variant={isGuardian ? 'help' : 'primary'}
          onConfirm={confirmChange}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
