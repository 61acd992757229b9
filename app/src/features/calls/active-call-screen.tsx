import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, ScrollView } from 'react-native';
import { Column, Panel } from '../../ui/layout';
import { ScreenFrame } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useWakeLock } from '../../ui/use-wake-lock';
import type { Call, CallTurn } from './call';
import { CallControls } from './call-controls';
import { CallNotices } from './call-notices';
import { ConsentSheet } from './consent-sheet';
import { useMicrophone } from './use-microphone';

function TurnBubble({ role, text }: CallTurn) {
  const { t } = useTranslation();
  const isUser = role === 'user';
  return (
    <Panel
      role="listitem"
      gap={0}
      tone={isUser ? 'tint' : 'surface'}
      style={{
        maxWidth: '92%',
        alignSelf: isUser ? 'flex-end' : 'flex-start',
        paddingVertical: 12,
      }}
    >
      <Text variant="label">{t(`calls.roles.${role}`)}</Text>
      <Text selectable>{text}</Text>
    </Panel>
  );
}

/** A call neither listens nor speaks while another screen is in front, and mutes with the app. */
function useCallLifecycle(call: Call): void {
  useWakeLock();
  useFocusEffect(
    useCallback(() => {
      call.resumeCall();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background' && call.state.get().microphone) call.muteMicrophone();
      });
      return () => {
        subscription.remove();
        call.suspendCall();
      };
    }, [call]),
  );
}

export function ActiveCallScreen({ call, startsMuted }: { call: Call; startsMuted: boolean }) {
  const { t } = useTranslation();
  const state = useSyncExternalStore(call.state.subscribe, call.state.get);
  const { requestMicrophone, consentRequest } = useMicrophone(call);
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollView.current?.scrollToEnd({ animated: false });
  useCallLifecycle(call);

  const openMicrophone = useEffectEvent(() =>
    requestMicrophone().catch(() => call.muteMicrophone('failed')),
  );
  useEffect(() => {
    if (!startsMuted) void openMicrophone();
  }, [startsMuted]);

  return (
    <ScreenFrame
      kind="focus"
      title={t('calls.title')}
      footer={<CallControls call={call} state={state} onUnmute={requestMicrophone} />}
    >
      {(heading, footer) => (
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8, gap: 12 }}
          onContentSizeChange={scrollToEnd}
          onLayout={scrollToEnd}
        >
          {heading}
          <Column gap={8} role="list" aria-label={t('calls.transcript')}>
            {state.turns.map((turn, index) => (
              <TurnBubble key={index} {...turn} />
            ))}
            {!!state.heardText && <TurnBubble role="user" text={state.heardText} />}
          </Column>
          <CallNotices call={call} state={state} />
          {footer}
          {consentRequest && <ConsentSheet {...consentRequest} />}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
