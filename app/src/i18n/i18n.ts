import './plural-rules';
import type { Language } from '@steady/domain/fields';
import { createInstance, type i18n as I18n } from 'i18next';
import type { en } from './en';
import type { lazyEn } from './en/lazy';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & typeof lazyEn };
  }
}

const STRING_LOADERS = {
  en: async () => (await import('./en')).en,
  es: async () => (await import('./es')).es,
};
const instances: Partial<Record<Language, I18n>> = {};
const addedStrings: Partial<Record<Language, object>> = {};

function createI18n(language: Language, strings: Translation<typeof en>): I18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: { ...strings, ...addedStrings[language] } } },
    initAsync: false,
    // React renders text as text. Code that builds HTML escapes on its own.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, so text for another language needs no global switch. */
export async function loadI18n(language: Language): Promise<I18n> {
  if (instances[language]) return instances[language];
  const strings = await STRING_LOADERS[language]();
  return (instances[language] ??= createI18n(language, strings));
}

export function findLoadedI18n(language: Language): I18n | undefined {
  return instances[language];
}

export function addStrings(language: Language, strings: Translation<typeof lazyEn>): void {
  addedStrings[language] = strings;
  instances[language]?.addResourceBundle(language, 'translation', strings);
}
