import { isPaidPlanActive } from '@steady/domain/plans/entitlement';
import type { NamedVoice } from '@steady/domain/speech/voices';
import { router, useNavigation } from 'expo-router';
import Keyboard from '@lucide/icons/icons/keyboard';
import Phone from '@lucide/icons/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { ToggleField } from '../../ui/fields/toggle-field';
import { Panel, Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { FailureNotice } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { TextList } from '../../ui/text-list';
import { useIsQuiet } from '../cards/quiet-mode';
import { UpgradeSheet } from '../plans/upgrade-sheet';
import { onlineRecognitionConsentValue } from './use-microphone';

const INSTRUCTIONS = ['talk', 'send', 'listen'] as const;

interface CallStartScreenProps {
  voice: NamedVoice;
  onStart: (startsMuted: boolean) => Promise<void>;
}

export function CallStartScreen({ voice, onStart }: CallStartScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callApi, serverClock } = useWorkspace();
  const { sound } = useViewer().preferences;
  const isQuiet = useIsQuiet();
  const [hasConsent, setHasConsent] = useLocalValue(onlineRecognitionConsentValue);
  const [showsConsentToggle] = useState(hasConsent);
  const [failure, setFailure] = useState<{ error: unknown; startsMuted: boolean } | null>(null);
  const [needsPlan, setNeedsPlan] = useState(false);

  /** Asks the server, not the cache, so a call that cannot work fails before the user has spoken. */
  async function requestCall(startsMuted: boolean): Promise<void> {
    try {
      const entitlement = await callApi('getEntitlement', {});
      setFailure(null);
      if (!navigation.isFocused()) return;
      if (isPaidPlanActive(entitlement, serverClock.now())) await onStart(startsMuted);
      else setNeedsPlan(true);
    } catch (error) {
      setFailure({ error, startsMuted });
    }
  }

  return (
    <Screen
      title={t('calls.title')}
      subtitle={t('calls.disclaimer')}
      footer={
        <>
          {failure && (
            <FailureNotice error={failure.error} onRetry={() => requestCall(failure.startsMuted)} />
          )}
          <Button
            size="large"
            variant="primary"
            icon={Phone}
            label={t('calls.start')}
            onPress={() => requestCall(false)}
          />
          <Button icon={Keyboard} label={t('calls.startMuted')} onPress={() => requestCall(true)} />
        </>
      }
    >
      {(!sound || isQuiet) && <Notice title={t('calls.soundOff')} text={t('calls.soundOffHint')} />}
      <Section title={t('calls.instructions.title')}>
        <Panel>
          <TextList isNumbered items={INSTRUCTIONS.map((key) => t(`calls.instructions.${key}`))} />
        </Panel>
      </Section>
      <List>
        <ListRow
          title={t('calls.currentVoice', { name: voice.name })}
          detail={t(`calls.voices.${voice.language}.callLanguage`)}
          onPress={() => router.push('/settings/voice')}
        />
        {showsConsentToggle && (
          <ToggleField
            label={t('calls.consent.toggle')}
            hint={t('calls.consent.toggleHint')}
            value={hasConsent}
            onChange={setHasConsent}
          />
        )}
      </List>
      {needsPlan && <UpgradeSheet reason="calls" onClose={() => setNeedsPlan(false)} />}
    </Screen>
  );
}
