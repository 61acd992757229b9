import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { endSimpleMode, resetPin } from '../../data/profiles/simple-mode';
import { useSession } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { PasswordSheet } from '../family/password-sheet';
import { PinPrompt } from './pin-prompt';

export function UnlockScreen() {
  const { t } = useTranslation();
  const { workspace, manager } = useSession();
  const device = useDevice();
  const [isResetting, setIsResetting] = useState(false);
  return (
    <Screen title={t('family.simpleMode.lockedTitle')} subtitle={t('family.simpleMode.lockedText')}>
      <PinPrompt onCorrect={() => endSimpleMode(workspace, device)} />
      <Button variant="plain" label={t('family.pin.forgot')} onPress={() => setIsResetting(true)} />
      {isResetting && (
        <PasswordSheet
          title={t('family.pin.forgot')}
          effect={t('family.pin.resetEffect')}
          actionLabel={t('family.pin.resetAction')}
          onConfirm={(password) => resetPin(manager, device, password)}
          onClose={() => setIsResetting(false)}
        />
      )}
    </Screen>
  );
}
