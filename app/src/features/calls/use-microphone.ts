import { useState } from 'react';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useDevice } from '../../device/device-context';
import type { RecognitionSupport } from '../../device/speech-recognition/types';
import type { Call } from './call';

/** True once the user has agreed that their audio may leave this device to become text. */
export const onlineRecognitionConsentValue: LocalValue<boolean> = {
  key: 'calls.onlineRecognitionConsent',
  isPerPerson: true,
  defaultValue: false,
};

/** Unmutes `call`, after consent where the audio may leave the device, and then permission. */
export function useMicrophone(call: Call) {
  const { speechRecognition } = useDevice();
  const [hasConsent, setHasConsent] = useLocalValue(onlineRecognitionConsentValue);
  const [pendingSupport, setPendingSupport] = useState<RecognitionSupport | null>(null);

  async function unmuteIfPermitted(support: RecognitionSupport): Promise<void> {
    if (await speechRecognition.requestPermission(support)) await call.unmuteMicrophone(support);
    else call.muteMicrophone('denied');
  }

  async function requestMicrophone(): Promise<void> {
    const support = await speechRecognition.getSupport(call.voice.language);
    if (!support) call.muteMicrophone('unsupported');
    else if (support.isOnDevice || hasConsent) await unmuteIfPermitted(support);
    else setPendingSupport(support);
  }

  const consentRequest = pendingSupport && {
    downloadModel: pendingSupport.downloadModel,
    onClose: () => setPendingSupport(null),
    onAgree: () => {
      setHasConsent(true);
      setPendingSupport(null);
      return unmuteIfPermitted(pendingSupport);
    },
  };
  return { requestMicrophone, consentRequest };
}
