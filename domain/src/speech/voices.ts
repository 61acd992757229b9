import type { Language } from '../fields';
import { groupBy } from '../group-by';

export interface InstalledVoice {
  /** The engine's identifier. It differs between devices, so it is never stored. */
  id: string;
  name: string;
  /** A lowercase BCP 47 tag, such as `es-mx`. */
  languageTag: string;
  quality: 'high' | 'normal' | 'low';
}

/** An entry of the voice picker. Each device maps it to one of its own voices. */
export interface NamedVoice {
  id: string;
  name: string;
  language: Language;
  /** Its index among the named voices of `language`. */
  index: number;
}

export interface VoiceSettings {
  voice: InstalledVoice;
  pitch: number;
  rate: number;
}

/** Engines report no gender, so the names imply none. */
const VOICE_NAMES = {
  en: ['Ash', 'Brook', 'Cedar', 'Dale', 'Ember', 'Linden', 'Reed', 'Rowan', 'Sage', 'Wren'],
  es: ['Azul', 'Cielo', 'Mar', 'Roble', 'Sol'],
} as const;

/** The settings of each reuse of an installed voice. One voice may have to serve all ten entries. */
const VARIATIONS = [
  { pitch: 1, rate: 1 },
  { pitch: 0.85, rate: 0.9 },
  { pitch: 1.15, rate: 0.95 },
  { pitch: 0.75, rate: 1.05 },
  { pitch: 1.25, rate: 1.1 },
  { pitch: 0.95, rate: 0.8 },
  { pitch: 1.35, rate: 0.85 },
  { pitch: 0.65, rate: 0.85 },
  { pitch: 1.05, rate: 1.2 },
  { pitch: 1.1, rate: 0.75 },
] as const;

const QUALITY_RANKS = { high: 0, normal: 1, low: 2 };

function createNamedVoice(language: Language, name: string, index: number): NamedVoice {
  return { id: `${language}-${name.toLowerCase()}`, name, language, index };
}

export function listNamedVoices(language: Language): NamedVoice[] {
  return VOICE_NAMES[language].map((name, index) => createNamedVoice(language, name, index));
}

export function getDefaultVoice(language: Language): NamedVoice {
  return createNamedVoice(language, VOICE_NAMES[language][0], 0);
}

/** The voice with `voiceId`, or the default of `fallbackLanguage` if that id is null or unknown. */
export function getNamedVoice(voiceId: string | null, fallbackLanguage: Language): NamedVoice {
  const voices = [...listNamedVoices('en'), ...listNamedVoices('es')];
  return voices.find(({ id }) => id === voiceId) ?? getDefaultVoice(fallbackLanguage);
}

/**
 * The distinct voices of `language`. The user's own accent comes first, then accents alternate, and
 * low-quality voices come last. The order of `voices` has no effect, because engines do not keep it.
 */
export function rankVoices(
  voices: InstalledVoice[],
  language: Language,
  userLanguageTags: string[],
): InstalledVoice[] {
  const userTags = userLanguageTags.map((tag) => tag.toLowerCase());
  const sortedVoices = voices
    .filter(({ languageTag }) => languageTag.split('-')[0] === language)
    .sort(
      (a, b) =>
        Number(userTags.includes(b.languageTag)) - Number(userTags.includes(a.languageTag)) ||
        QUALITY_RANKS[a.quality] - QUALITY_RANKS[b.quality] ||
        (a.id < b.id ? -1 : 1),
    );
  // iOS lists one speaker once for each installed quality.
  const distinctVoices = [
    ...groupBy(sortedVoices, ({ name, languageTag }) => `${languageTag} ${name}`).values(),
  ].flatMap((versions) => versions.slice(0, 1));

  return [...groupBy(distinctVoices, ({ languageTag }) => languageTag).values()]
    .flatMap((accentVoices) => accentVoices.map((voice, index) => ({ voice, index })))
    .sort(
      (a, b) =>
        Number(a.voice.quality === 'low') - Number(b.voice.quality === 'low') || a.index - b.index,
    )
    .map(({ voice }) => voice);
}

/** Null if `rankedVoices` is empty. Entries past its length reuse a voice at another pitch and rate. */
export function resolveVoice(
  { index }: NamedVoice,
  rankedVoices: InstalledVoice[],
): VoiceSettings | null {
  const voice = rankedVoices[index % rankedVoices.length];
  const variation = VARIATIONS[Math.floor(index / rankedVoices.length)];
  return voice && variation ? { voice, ...variation } : null;
}
