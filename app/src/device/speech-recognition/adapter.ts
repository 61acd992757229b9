import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { chooseLanguageTag } from './language-tag';
import { listUserLanguageTags, sessionControls, startRecognition } from './shared';
import type { SpeechRecognizer } from './types';

const ANDROID_13_API_LEVEL = 33;
const IS_IOS = Platform.OS === 'ios';
const HAS_CONTINUOUS_MODE = IS_IOS || Number(Platform.Version) >= ANDROID_13_API_LEVEL;
const NO_LOCALES = { locales: [] as string[], installedLocales: [] as string[] };

export const speechRecognition: SpeechRecognizer = {
  ...sessionControls,

  async getSupport(language) {
    if (!recognizer.isRecognitionAvailable()) return null;
    const userTags = listUserLanguageTags();
    const { locales, installedLocales } = await recognizer
      .getSupportedLocales({})
      .catch(() => NO_LOCALES);

    if (IS_IOS) {
      // iOS reports on-device support for its own locale only, and lists every locale as installed.
      const languageTag = chooseLanguageTag(language, userTags, locales);
      const isOnDevice = languageTag === userTags[0] && recognizer.supportsOnDeviceRecognition();
      return { languageTag, isOnDevice, downloadModel: null };
    }

    const isOnDevice = installedLocales.some((tag) => tag.startsWith(`${language}-`));
    const languageTag = chooseLanguageTag(
      language,
      userTags,
      isOnDevice ? installedLocales : locales,
    );
    const downloadModel = async () => {
      await recognizer.androidTriggerOfflineModelDownload({ locale: languageTag });
    };
    const canDownload = !isOnDevice && locales.includes(languageTag);
    return { languageTag, isOnDevice, downloadModel: canDownload ? downloadModel : null };
  },

  async requestPermission({ isOnDevice }) {
    // iOS needs its speech recognition permission only for audio that may go to Apple.
    const { granted } = await (isOnDevice
      ? recognizer.requestMicrophonePermissionsAsync()
      : recognizer.requestPermissionsAsync());
    return granted;
  },

  startSession: ({ languageTag, isOnDevice }, listeners) =>
    startRecognition(
      {
        lang: languageTag,
        continuous: HAS_CONTINUOUS_MODE,
        // iOS treats this as a preference, so it is set even where it is no guarantee.
        requiresOnDeviceRecognition: isOnDevice || IS_IOS,
        // The default mode, "measurement", outlives the session and lowers the volume of speech.
        iosCategory: {
          category: 'playAndRecord',
          categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
          mode: 'default',
        },
        // A masked word could hide crisis wording.
        androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
      },
      listeners,
    ),
};
