import { getErrorCode } from '@steady/domain/api/errors';
import { router } from 'expo-router';
import LifeBuoy from '@lucide/icons/icons/life-buoy';
import MicOff from '@lucide/icons/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import type { MicrophoneProblem } from '../../device/speech-recognition/types';
import { describeError } from '../../i18n/describe-error';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { describeSpeechFailure } from '../speech/describe-speech-failure';
import type { Call, CallState } from './call';

function MicrophoneNotice({ problem }: { problem: MicrophoneProblem }) {
  const { t } = useTranslation();
  const { openSettings } = useDevice().links;
  const isDenied = problem === 'denied';
  return (
    <Notice
      icon={MicOff}
      title={t(`calls.microphone.${problem}.title`)}
      text={t(
        isDenied && !openSettings
          ? 'calls.microphone.denied.browserHint'
          : `calls.microphone.${problem}.hint`,
      )}
    >
      {isDenied && openSettings && (
        <Button size="small" label={t('calls.microphone.openSettings')} onPress={openSettings} />
      )}
      <Button
        size="small"
        label={t('calls.microphone.useChat')}
        onPress={() => router.dismissTo('/assistant')}
      />
    </Notice>
  );
}

function SendFailureNotice({ error, onRetry }: { error: Error; onRetry: () => Promise<void> }) {
  const { t } = useTranslation();
  const action =
    getErrorCode(error) === 'callNeedsPlan'
      ? { label: t('plans.seePlans'), onPress: () => router.push('/settings/subscription') }
      : { label: t('common.retry'), onPress: onRetry };
  return (
    <Notice title={t('calls.notSent')} text={describeError(error, t)}>
      <Button size="small" {...action} />
    </Notice>
  );
}

/** The transcript scrolls to its end, so the crisis notice comes last, where it stays in view. */
export function CallNotices({ call, state }: { call: Call; state: CallState }) {
  const { t } = useTranslation();
  const { speechResult, microphoneProblem, sendError, hasCrisisWording } = state;
  return (
    <>
      {(speechResult === 'failed' || speechResult === 'noVoice') && (
        <Notice
          title={t('calls.cannotSpeak')}
          text={describeSpeechFailure({ reason: speechResult, language: call.voice.language }, t)}
        />
      )}
      {microphoneProblem && <MicrophoneNotice problem={microphoneProblem} />}
      {sendError && <SendFailureNotice error={sendError} onRetry={call.sendTurn} />}
      {hasCrisisWording && (
        <Notice tone="helpTint" icon={LifeBuoy} title={t('calls.crisis.title')}>
          <Button
            size="small"
            variant="help"
            label={t('calls.crisis.open')}
            onPress={() => router.push('/crisis')}
          />
        </Notice>
      )}
    </>
  );
}
