import Square from '@lucide/icons/icons/square';
import Volume2 from '@lucide/icons/icons/volume-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/button';
import { useShowMessage } from '../../ui/messages';
import { describeSpeechFailure } from './describe-speech-failure';
import { useSpeech } from './use-speech';

interface ReadAloudButtonProps extends Omit<ButtonProps, 'label' | 'icon' | 'onPress'> {
  text: string;
  /** Also reads `text` when the button appears and whenever `text` changes. */
  autoPlay?: boolean;
}

/** Reads `text` aloud, stops on a second press, and says so if the device cannot speak. */
export function ReadAloudButton({ text, autoPlay, ...buttonProps }: ReadAloudButtonProps) {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const { speakText, stopSpeaking, isSpeaking, failure } = useSpeech();

  useEffect(() => {
    if (autoPlay) speakText(text);
    return stopSpeaking;
  }, [autoPlay, text, speakText, stopSpeaking]);

  useEffect(() => {
    if (failure) showMessage({ text: describeSpeechFailure(failure, t) });
  }, [failure, showMessage, t]);

  return (
    <Button
      {...buttonProps}
      icon={isSpeaking ? Square : Volume2}
      label={t(isSpeaking ? 'speech.stop' : 'speech.readAloud')}
      onPress={isSpeaking ? stopSpeaking : () => speakText(text)}
    />
  );
}
