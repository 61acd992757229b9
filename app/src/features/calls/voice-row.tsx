import { findCountryCode } from '@steady/domain/crisis/countries';
import type { NamedVoice, VoiceSettings } from '@steady/domain/speech/voices';
import type { TFunction } from 'i18next';
import Play from '@lucide/icons/icons/play';
import Square from '@lucide/icons/icons/square';
import { useTranslation } from 'react-i18next';
import { loadI18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/join-details';
import { Button } from '../../ui/button';
import { RadioRow } from '../../ui/fields/radio-row';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { describeSpeechFailure } from '../speech/describe-speech-failure';
import { useSpeech } from '../speech/use-speech';

/** The accent, and how the entry differs from the installed voice that it uses. */
function describeSettings({ voice, pitch, rate }: VoiceSettings, t: TFunction): string {
  const region = voice.languageTag.split('-')[1];
  const countryCode = findCountryCode(region?.toUpperCase());
  const accent = countryCode && t(`crisis.countries.${countryCode}`);
  const pitchText = t(pitch < 1 ? 'calls.voices.lower' : 'calls.voices.higher');
  const rateText = t(rate < 1 ? 'calls.voices.slower' : 'calls.voices.faster');
  return [accent, pitch !== 1 && joinDetails(pitchText, rateText)].filter(Boolean).join('\n');
}

interface VoiceRowProps {
  voice: NamedVoice;
  /** Null if the device has no voice of this language. */
  settings: VoiceSettings | null;
  isSelected: boolean;
  onSelect: () => unknown;
}

export function VoiceRow({ voice, settings, isSelected, onSelect }: VoiceRowProps) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { speakText, stopSpeaking, isSpeaking, failure } = useSpeech();
  const detail = settings ? describeSettings(settings, t) : '';
  const buttonLabel = t(isSpeaking ? 'calls.stopSpeaking' : 'calls.voices.preview');

  async function playPreview() {
    const i18n = await loadI18n(voice.language);
    return speakText(i18n.t('calls.voices.sample'), voice);
  }

  return (
    <Row wrap style={{ paddingVertical: 8, justifyContent: 'flex-end' }}>
      <RadioRow
        title={voice.name}
        detail={detail}
        isSelected={isSelected}
        onSelect={onSelect}
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: 130 * textScale, paddingVertical: 0 }}
      />
      <Button
        size="small"
        icon={isSpeaking ? Square : Play}
        label={buttonLabel}
        spokenLabel={`${buttonLabel}: ${voice.name}`}
        onPress={isSpeaking ? stopSpeaking : playPreview}
        style={{ minWidth: 116 }}
      />
      {failure && (
        <Text role="alert" variant="secondary" style={{ width: '100%' }}>
          {describeSpeechFailure(failure, t)}
        </Text>
      )}
    </Row>
  );
}
