import type { InstalledVoice } from '@steady/domain/speech/voices';

interface EngineVoice {
  identifier: string;
  name: string;
  language: string;
  quality: string;
  /** Only browsers report it. */
  localService?: boolean;
}

/** Apple's sound effects. Chrome on macOS lists them by name, without this identifier prefix. */
const NOVELTY_PREFIX = 'com.apple.speech.synthesis.voice.';
const NOVELTY_NAMES =
  /^(Albert|Bad News|Bahh|Bells|Boing|Bubbles|Cellos|Good News|Jester|Organ|Superstar|Trinoids|Whisper|Wobble|Zarvox)$/;

/** A network voice fails offline and sends the text to its vendor. */
function isNetworkVoice({ identifier, localService }: EngineVoice): boolean {
  return localService === false || identifier.endsWith('-network');
}

function isNoveltyVoice({ identifier, name }: EngineVoice): boolean {
  return identifier.startsWith(NOVELTY_PREFIX) || NOVELTY_NAMES.test(name);
}

function getQuality({ identifier, quality }: EngineVoice): InstalledVoice['quality'] {
  // expo-speech reports Apple's premium voices as "Default".
  if (quality === 'Enhanced' || identifier.includes('.premium.')) return 'high';
  return identifier.includes('.eloquence.') ? 'low' : 'normal';
}

export function toInstalledVoices(engineVoices: EngineVoice[]): InstalledVoice[] {
  return engineVoices
    .filter((voice) => !isNetworkVoice(voice) && !isNoveltyVoice(voice))
    .map((voice) => ({
      id: voice.identifier,
      name: voice.name,
      languageTag: voice.language.replaceAll('_', '-').toLowerCase(),
      quality: getQuality(voice),
    }));
}
