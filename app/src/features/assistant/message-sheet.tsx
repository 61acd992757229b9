import { formatMessageText } from '@steady/domain/assistant/message-text';
import { getDefaultVoice } from '@steady/domain/speech/voices';
import Copy from '@lucide/icons/icons/copy';
import Square from '@lucide/icons/icons/square';
import Trash from '@lucide/icons/icons/trash';
import Volume2 from '@lucide/icons/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { useShowMessage } from '../../ui/messages';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { describeSpeechFailure } from '../speech/describe-speech-failure';
import { useSpeech } from '../speech/use-speech';
import type { StoredMessage } from './use-chat-history';
import { useDeleteMessages } from './use-delete-messages';

export function MessageSheet({
  message,
  onClose,
}: {
  message: StoredMessage;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const showMessage = useShowMessage();
  const deleteMessages = useDeleteMessages();
  const { speakText, stopSpeaking, isSpeaking, failure } = useSpeech();
  const text = formatMessageText(message);
  // An answer can be in the other language than the interface.
  const voice = getDefaultVoice(message.language);

  async function copyMessage(): Promise<void> {
    await clipboard.copyText(text);
    onClose();
    showMessage({ text: t('assistant.copied') });
  }

  return (
    <Sheet title={t('assistant.messageOptions')} onClose={onClose}>
      {!!text && (
        <>
          <Button variant="primary" icon={Copy} label={t('assistant.copy')} onPress={copyMessage} />
          <Button
            icon={isSpeaking ? Square : Volume2}
            label={t(isSpeaking ? 'speech.stop' : 'speech.readAloud')}
            onPress={isSpeaking ? stopSpeaking : () => speakText(text, voice)}
          />
        </>
      )}
      {failure && <Notice title={describeSpeechFailure(failure, t)} />}
      <Button
        icon={Trash}
        label={t('assistant.deleteMessage')}
        onPress={() => deleteMessages([message], t('assistant.messageDeleted')).then(onClose)}
      />
    </Sheet>
  );
}
