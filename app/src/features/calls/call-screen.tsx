import { formatMessageText } from '@steady/domain/assistant/message-text';
import { getNamedVoice } from '@steady/domain/speech/voices';
import { useState } from 'react';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { loadI18n } from '../../i18n/i18n';
import { useSpeaker } from '../speech/use-speech';
import { ActiveCallScreen } from './active-call-screen';
import { createCall, type Call } from './call';
import { CallStartScreen } from './call-start-screen';

export function CallScreen() {
  const device = useDevice();
  const speaker = useSpeaker();
  const { callApi } = useWorkspace();
  const { subject, preferences } = useViewer();
  const [activeCall, setActiveCall] = useState<{ call: Call; startsMuted: boolean } | null>(null);
  const voice = getNamedVoice(preferences.voiceId, preferences.language);

  async function startCall(startsMuted: boolean): Promise<void> {
    // No voice reads another language, so the voice sets the language of the whole call.
    const { language } = voice;
    const { t } = await loadI18n(language);
    const call = createCall({
      device,
      speaker,
      voice,
      async sendMessage(message) {
        const { answer } = await callApi('sendChatMessage', {
          ...message,
          ownerId: subject.ownerId,
          channel: 'call',
          language,
        });
        return formatMessageText(answer);
      },
    });
    void call.speakAnswer(t('calls.greeting'));
    setActiveCall({ call, startsMuted });
  }

  if (activeCall) return <ActiveCallScreen {...activeCall} />;
  return <CallStartScreen voice={voice} onStart={startCall} />;
}
