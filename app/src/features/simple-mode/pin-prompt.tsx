import { MINUTE_MS } from '@steady/domain/time/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkPin } from '../../data/profiles/simple-mode';
import { useWorkspace } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { PinPad } from './pin-pad';

export function PinPrompt({ onCorrect }: { onCorrect: () => Promise<void> }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const device = useDevice();
  const [error, setError] = useState<string>();

  async function submitPin(pin: string): Promise<void> {
    setError(undefined);
    const { isCorrect, waitMs } = await checkPin(workspace, device, pin);
    if (isCorrect) return onCorrect();
    const count = Math.ceil(waitMs / MINUTE_MS);
    setError(count > 0 ? t('family.pin.wait', { count }) : t('family.pin.wrong'));
  }

  return <PinPad error={error} onComplete={submitPin} />;
}
