import type { Language } from '@steady/domain/fields';

const DEFAULT_TAGS = { en: 'en-US', es: 'es-ES' };

/** The user's own accent of `language`, if the recognizer has it. Empty `supportedTags` is unknown. */
export function chooseLanguageTag(
  language: Language,
  userTags: string[],
  supportedTags: string[],
): string {
  const tag = [...userTags, DEFAULT_TAGS[language], ...supportedTags].find(
    (candidate) =>
      candidate.startsWith(`${language}-`) &&
      (supportedTags.length === 0 || supportedTags.includes(candidate)),
  );
  return tag ?? DEFAULT_TAGS[language];
}
