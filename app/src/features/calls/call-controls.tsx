import Hourglass from '@lucide/icons/icons/hourglass';
import Mic from '@lucide/icons/icons/mic';
import MicOff from '@lucide/icons/icons/mic-off';
import PhoneOff from '@lucide/icons/icons/phone-off';
import Volume2 from '@lucide/icons/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { TextBox } from '../../ui/fields/text-field';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { RADIUS, TARGET_SIZE, useTheme } from '../../ui/theme/theme';
import type { Call, CallState } from './call';

const STATUS_ICONS = { speaking: Volume2, sending: Hourglass, listening: Mic, muted: MicOff };

function getStatus({ phase, microphone }: CallState): keyof typeof STATUS_ICONS {
  if (phase !== 'userTurn') return phase;
  return microphone ? 'listening' : 'muted';
}

interface CallControlsProps {
  call: Call;
  state: CallState;
  onUnmute: () => Promise<void>;
}

export function CallControls({ call, state, onUnmute }: CallControlsProps) {
  const { t } = useTranslation();
  const { colors, textScale, isLargeText } = useTheme();
  const status = getStatus(state);
  const isMuted = !state.microphone;

  return (
    <>
      <Row
        wrap
        style={{
          minHeight: TARGET_SIZE.medium,
          alignContent: 'center',
          padding: 4,
          paddingLeft: 16,
          borderRadius: RADIUS.panel,
          backgroundColor: colors.calmTint,
        }}
      >
        {!isLargeText && <Icon glyph={STATUS_ICONS[status]} color="calm" />}
        <Text
          role="status"
          variant="label"
          color="foreground"
          style={{ flexGrow: 1, flexBasis: 140 * textScale }}
        >
          {t(`calls.status.${status}`)}
        </Text>
        {status === 'speaking' && (
          <Button size="small" label={t('calls.stopSpeaking')} onPress={call.stopSpeaking} />
        )}
      </Row>
      <Row wrap>
        <TextBox
          label={t('calls.typeHere')}
          placeholder={t('calls.typeHere')}
          enterKeyHint="send"
          value={state.draft}
          onChange={call.setDraft}
          onSubmitEditing={() => void call.sendTurn()}
          style={{ flexGrow: 5, flexShrink: 1, flexBasis: 150 * textScale }}
        />
        <Button grow={1} variant="primary" label={t('calls.send')} onPress={call.sendTurn} />
      </Row>
      <Row wrap>
        <Button
          grow={1}
          icon={isMuted ? Mic : MicOff}
          label={t(isMuted ? 'calls.unmute' : 'calls.mute')}
          onPress={isMuted ? onUnmute : () => call.muteMicrophone()}
          style={{ minWidth: '48%' }}
        />
        <Button
          grow={1}
          icon={PhoneOff}
          label={t('calls.end')}
          onPress={navigateBack}
          style={{ minWidth: '48%' }}
        />
      </Row>
    </>
  );
}
