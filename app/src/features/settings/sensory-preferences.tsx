import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { ToggleField } from '../../ui/fields/toggle-field';
import { List } from '../../ui/list';
import { useSpeech } from '../speech/use-speech';
import { MotionPreview } from './motion-preview';

/** Each preview runs only when its switch is changed, so nothing moves or sounds unasked. */
export function SensoryPreferences() {
  const { t } = useTranslation();
  const { savedPreferences: preferences, updatePreferences } = useViewer();
  const { haptics } = useDevice();
  const { speakText } = useSpeech();
  const [isMotionPreviewed, setIsMotionPreviewed] = useState(false);

  async function changeReduceMotion(reduceMotion: boolean): Promise<void> {
    await updatePreferences({ reduceMotion });
    setIsMotionPreviewed(true);
  }

  function changeSound(sound: boolean): Promise<void> {
    if (sound) speakText(t('settings.soundPreview'));
    return updatePreferences({ sound });
  }

  function changeHaptics(isEnabled: boolean): Promise<void> {
    if (isEnabled) haptics.playTap();
    return updatePreferences({ haptics: isEnabled });
  }

  return (
    <List>
      <View>
        <ToggleField
          label={t('settings.reduceMotion')}
          hint={t('settings.reduceMotionHint')}
          value={preferences.reduceMotion}
          onChange={changeReduceMotion}
        />
        {isMotionPreviewed && <MotionPreview />}
      </View>
      <ToggleField
        label={t('settings.sound')}
        hint={t(preferences.sound ? 'settings.soundOnHint' : 'settings.soundOffHint')}
        value={preferences.sound}
        onChange={changeSound}
      />
      <ToggleField
        label={t('settings.haptics')}
        hint={t('settings.hapticsHint')}
        value={preferences.haptics}
        onChange={changeHaptics}
      />
    </List>
  );
}
