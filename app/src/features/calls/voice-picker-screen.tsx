import type { Language } from '@steady/domain/fields';
import {
  getNamedVoice,
  listNamedVoices,
  rankVoices,
  resolveVoice,
  type InstalledVoice,
  type NamedVoice,
} from '@steady/domain/speech/voices';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { Section, TwoColumns } from '../../ui/layout';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Loading } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { UpgradeSheet } from '../plans/upgrade-sheet';
import { useEntitlement } from '../plans/use-entitlement';
import { useSpeaker } from '../speech/use-speech';
import { VoiceRow } from './voice-row';

const HOW_TO_ADD_KEY = Platform.select({
  ios: 'calls.voices.addOnIos',
  android: 'calls.voices.addOnAndroid',
  default: 'calls.voices.addOnWeb',
} as const);

interface VoiceGroupProps {
  language: Language;
  installedVoices: InstalledVoice[];
  onSelect: (voice: NamedVoice) => unknown;
}

function VoiceGroup({ language, installedVoices, onSelect }: VoiceGroupProps) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { preferences } = useViewer();
  const selectedId = getNamedVoice(preferences.voiceId, preferences.language).id;
  const namedVoices = listNamedVoices(language);
  const rankedVoices = useMemo(
    () => rankVoices(installedVoices, language, system.getLocaleSettings().languageTags),
    [installedVoices, language, system],
  );
  const count = rankedVoices.length;

  return (
    <Section title={t(`calls.voices.${language}.title`)}>
      {count === 0 && (
        <Notice title={t(`calls.voices.${language}.none`)} text={t(HOW_TO_ADD_KEY)} />
      )}
      {count > 0 && count < namedVoices.length && (
        <Notice
          title={t(`calls.voices.${language}.installed`, { count })}
          text={`${t('calls.voices.shared')} ${t(HOW_TO_ADD_KEY)}`}
        />
      )}
      <List>
        {namedVoices.map((voice) => (
          <VoiceRow
            key={voice.id}
            voice={voice}
            settings={resolveVoice(voice, rankedVoices)}
            isSelected={voice.id === selectedId}
            onSelect={() => onSelect(voice)}
          />
        ))}
      </List>
    </Section>
  );
}

/** Previews are free, so a user hears what their device offers before they pay. */
export function VoicePickerScreen() {
  const { t } = useTranslation();
  const { voices } = useSpeaker();
  const installedVoices = useSyncExternalStore(voices.subscribe, voices.get);
  const { preferences, updatePreferences } = useViewer();
  const { isPaid } = useEntitlement();
  const [needsPlan, setNeedsPlan] = useState(false);

  const selectVoice = ({ id }: NamedVoice) =>
    isPaid ? updatePreferences({ voiceId: id }) : setNeedsPlan(true);
  const otherLanguage = preferences.language === 'en' ? 'es' : 'en';
  const groupProps = installedVoices && { installedVoices, onSelect: selectVoice };

  return (
    <Screen width="full" title={t('calls.voices.title')} subtitle={t('calls.voices.subtitle')}>
      {groupProps ? (
        <TwoColumns
          first={<VoiceGroup language={preferences.language} {...groupProps} />}
          second={<VoiceGroup language={otherLanguage} {...groupProps} />}
        />
      ) : (
        <Loading />
      )}
      {needsPlan && <UpgradeSheet reason="voices" onClose={() => setNeedsPlan(false)} />}
    </Screen>
  );
}
