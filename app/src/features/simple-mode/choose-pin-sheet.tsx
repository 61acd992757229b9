import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { savePin } from '../../data/profiles/simple-mode';
import { useWorkspace } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { PinPad } from './pin-pad';

export function ChoosePinSheet({
  onSaved,
  onClose,
}: {
  onSaved: () => unknown;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const device = useDevice();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const instruction = t(firstPin === null ? 'family.pin.chooseHint' : 'family.pin.repeatHint');
  useAnnouncement(instruction);

  async function submitPin(pin: string): Promise<void> {
    if (pin !== firstPin) {
      setHasMismatch(firstPin !== null);
      setFirstPin(firstPin === null ? pin : null);
      return;
    }
    await savePin(workspace, device, pin);
    await onSaved();
    onClose();
  }

  return (
    <Sheet title={t('family.pin.choose')} closeLabel={t('common.cancel')} onClose={onClose}>
      <Text role="status">{instruction}</Text>
      <PinPad error={hasMismatch ? t('family.pin.mismatch') : undefined} onComplete={submitPin} />
    </Sheet>
  );
}
