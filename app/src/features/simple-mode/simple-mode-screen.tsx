import { router } from 'expo-router';
import Lock from '@lucide/icons/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { storedPinValue } from '../../data/profiles/lock-backup';
import { startSimpleMode } from '../../data/profiles/simple-mode';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { CheckList } from '../../ui/check-list';
import { Panel } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ChoosePinSheet } from './choose-pin-sheet';
import { PinPrompt } from './pin-prompt';

/** It asks for the current PIN first, because a child can reach it while the device is unlocked. */
function ChangePinButton() {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const [step, setStep] = useState<'current' | 'new' | null>(null);
  const closeSheet = () => setStep(null);
  return (
    <>
      <Button label={t('family.pin.change')} onPress={() => setStep('current')} />
      {step === 'current' && (
        <Sheet title={t('family.pin.current')} closeLabel={t('common.cancel')} onClose={closeSheet}>
          <PinPrompt onCorrect={() => Promise.resolve(setStep('new'))} />
        </Sheet>
      )}
      {step === 'new' && (
        <ChoosePinSheet
          onSaved={() => showMessage({ text: t('family.pin.saved') })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function SimpleModeScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const device = useDevice();
  const name = useViewer().preferences.displayName;
  const [storedPin] = useLocalValue(storedPinValue);
  const [isChoosingPin, setIsChoosingPin] = useState(false);

  function lockDevice(): Promise<void> {
    router.dismissTo('/');
    return startSimpleMode(workspace, device);
  }

  return (
    <Screen
      title={t('family.simpleMode.title')}
      footer={
        <Button
          variant="primary"
          icon={Lock}
          label={t('family.simpleMode.start', { name })}
          onPress={() => (storedPin ? lockDevice() : setIsChoosingPin(true))}
        />
      }
    >
      <Panel>
        <CheckList
          items={[
            t('family.simpleMode.openScreens', { name }),
            t('family.simpleMode.picturesFirst'),
            t('family.simpleMode.lockedScreens'),
            t('family.simpleMode.notifications'),
          ]}
        />
      </Panel>
      <Text variant="secondary">{t('family.simpleMode.systemLock')}</Text>
      {storedPin && <ChangePinButton />}
      {isChoosingPin && (
        <ChoosePinSheet onSaved={lockDevice} onClose={() => setIsChoosingPin(false)} />
      )}
    </Screen>
  );
}
